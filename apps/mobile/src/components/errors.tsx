import { Callout, playErrorHaptic } from '@varanda/ui';
import { useLayoutEffect } from 'react';
import { getErrorText } from '@/i18n/errors';
import { showErrorToast } from './toast';

export const INLINE_RENDER_TIMEOUT_MS = 300;
const errorsShownInline = new WeakSet<Error>();

/** Shows a failed write beside its form, in place of the default toast. */
export function InlineError({ error }: { error: Error | null }) {
  useLayoutEffect(() => {
    if (!error) return;
    errorsShownInline.add(error);
    playErrorHaptic();
  }, [error]);
  return error && <Callout tone="danger" text={getErrorText(error)} />;
}

/** Toasts `error` unless an `InlineError` renders it, so that no failed write goes unseen. */
export function showUnhandledError(error: Error): void {
  setTimeout(() => {
    if (!errorsShownInline.has(error)) showErrorToast(getErrorText(error));
  }, INLINE_RENDER_TIMEOUT_MS);
}
