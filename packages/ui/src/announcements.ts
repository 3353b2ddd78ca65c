import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text`. On a phone, `role="alert"` alone announces nothing. */
export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** Announces `text` when it first appears and whenever it changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}

/** Announces each change of `text`, but not its initial value. */
export function useChangeAnnouncement(text: string | undefined): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text && text !== previousText.current) announceText(text);
    previousText.current = text;
  }, [text]);
}
