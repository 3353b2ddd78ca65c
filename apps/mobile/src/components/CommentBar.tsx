import { IconButton, Input, Row, Text } from '@varanda/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/data/connectivity';
import { tCommon } from '@/i18n/common';
import { InlineError } from './errors';
import { DiscardGuard } from './form/FormScreen';
import type { MutationState } from './SubmitButton';

const MAX_LENGTH = 1000;

interface CommentBarProps {
  label: string;
  mutation: MutationState;
  /** Calls `onSuccess` once the text is saved; until then the text stays in the box. */
  onSend: (text: string, onSuccess: () => void) => void;
}

/** A footer for writing a comment. It owns its text, so typing does not re-render the list. */
export function CommentBar({ label, mutation, onSend }: CommentBarProps) {
  const [text, setText] = useState('');
  const isOnline = useIsOnline();
  const trimmed = text.trim();
  const isTooLong = trimmed.length > MAX_LENGTH;
  return (
    <>
      <InlineError error={mutation.error} />
      <Row gap="sm">
        <Input
          aria-label={label}
          placeholder={label}
          value={text}
          onChangeText={setText}
          hasError={isTooLong}
          multiline
          style={styles.input}
        />
        <IconButton
          icon="send"
          color="primary"
          label={tCommon('send')}
          disabled={!trimmed || isTooLong || !isOnline || mutation.isPending}
          onPress={() => onSend(trimmed, () => setText(''))}
        />
      </Row>
      {(isTooLong || !isOnline) && (
        <Text variant="caption" color="textMuted">
          {isOnline ? tCommon('fieldTooLong', { limit: MAX_LENGTH }) : tCommon('offlineWrite')}
        </Text>
      )}
      <DiscardGuard isActive={trimmed !== '' && !mutation.isPending} />
    </>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, minHeight: 48, maxHeight: 120 } });
