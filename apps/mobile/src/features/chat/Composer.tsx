import { IconButton, Input, Row, Text } from '@varanda/ui';
import { StyleSheet } from 'react-native';
import { useStoredState } from '@/data/useStoredState';
import { tCommon } from '@/i18n/common';
import { t } from './messages';
import { enqueueMessage } from './outbox';
import { useReportTyping } from './threadHooks';

const MAX_LENGTH = 2000;

/** Works offline: a message goes to the outbox, and an unsent draft is kept. */
export function Composer({ threadId }: { threadId: string }) {
  const [draft, setDraft] = useStoredState(`varanda.chatDraft.${threadId}`, '');
  const reportTyping = useReportTyping(threadId);
  const text = draft.trim();
  const isTooLong = text.length > MAX_LENGTH;
  return (
    <>
      <Row gap="sm">
        <Input
          aria-label={t('write')}
          placeholder={t('write')}
          value={draft}
          hasError={isTooLong}
          multiline
          style={styles.input}
          onChangeText={(changed) => {
            setDraft(changed);
            if (changed) reportTyping();
          }}
        />
        <IconButton
          icon="send"
          color="primary"
          label={tCommon('send')}
          disabled={!text || isTooLong}
          onPress={() => {
            enqueueMessage(threadId, text);
            setDraft('');
          }}
        />
      </Row>
      {isTooLong && (
        <Text variant="caption" color="danger">
          {tCommon('fieldTooLong', { limit: MAX_LENGTH })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, minHeight: 48, maxHeight: 120 } });
