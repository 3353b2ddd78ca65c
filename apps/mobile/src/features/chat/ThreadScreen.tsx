import { type ThreadDetail, useGetThread, useSetThreadBlock } from '@varanda/api';
import { Callout, Text } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '@/components/QueryScreen';
import { ScreenFrame } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { ActionMenu, ConfirmSheet, useSheet } from '@/components/sheets';
import { QuoteBanner } from '@/features/providers/QuoteBanner';
import { getErrorCodeText } from '@/i18n/errors';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { t } from './messages';

function ThreadFooter({ thread: { id, state } }: { thread: ThreadDetail }) {
  const unblock = useSetThreadBlock();
  if (state === 'open') return <Composer threadId={id} />;
  if (state === 'closed') {
    return <Callout icon="lock-closed" text={getErrorCodeText('thread_closed')} />;
  }
  return (
    <>
      <Text color="textMuted" align="center">
        {t('blocked')}
      </Text>
      <SubmitButton
        variant="soft"
        label={t('unblock')}
        mutation={unblock}
        onPress={() => unblock.mutate({ threadId: id, data: { isBlocking: false } })}
      />
    </>
  );
}

function BlockMenu({ thread: { id, peer } }: { thread: ThreadDetail }) {
  const sheet = useSheet();
  const block = useSetThreadBlock({ mutation: { onSuccess: sheet.onClose } });
  return (
    <>
      <ActionMenu
        title={peer.name}
        actions={[{ icon: 'ban', label: t('block'), isDestructive: true, onPress: sheet.open }]}
      />
      <ConfirmSheet
        {...sheet}
        isDestructive
        title={t('blockTitle', { name: peer.name })}
        text={t('blockText')}
        confirmLabel={t('block')}
        mutation={block}
        onConfirm={() => block.mutate({ threadId: id, data: { isBlocking: true } })}
      />
    </>
  );
}

export function ThreadScreen() {
  const query = useGetThread(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('title')} query={query}>
      {(thread) => (
        <ScreenFrame
          key={thread.id}
          title={thread.peer.name}
          actions={!thread.quoteId && thread.state !== 'blocked' && <BlockMenu thread={thread} />}
          footer={<ThreadFooter thread={thread} />}
        >
          {thread.quoteId && <QuoteBanner quoteId={thread.quoteId} />}
          <MessageList thread={thread} />
        </ScreenFrame>
      )}
    </QueryScreen>
  );
}
