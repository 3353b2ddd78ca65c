import { type ThreadLine, useListThreadsInfinite } from '@varanda/api';
import { CountBadge, FloatingButton, ListRow, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { PagedList } from '@/components/PagedList';
import { PersonAvatar } from '@/components/PersonAvatar';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { formatAge } from '@/i18n/format';
import { useAccount } from '@/session/AccountProvider';
import { t } from './messages';

const openContacts = () => router.push('/messages/new');

function ThreadRow({ thread }: { thread: ThreadLine }) {
  const { id, peer, subject, lastText, unreadCount } = thread;
  return (
    <ListRow
      leading={<PersonAvatar person={peer} size={48} />}
      title={peer.name}
      trailing={
        <>
          <Text variant="caption" color={unreadCount ? 'primary' : 'textMuted'}>
            {formatAge(thread.activeAt)}
          </Text>
          <CountBadge count={unreadCount} />
        </>
      }
      onPress={() => router.push(`/messages/${id}`)}
    >
      {subject && (
        <Text variant="caption" color="info" numberOfLines={1}>
          {t('quote', { subject })}
        </Text>
      )}
      {lastText && (
        <Text color={unreadCount ? 'text' : 'textMuted'} numberOfLines={1}>
          {thread.lastSenderId === peer.id ? lastText : t('ownText', { text: lastText })}
        </Text>
      )}
    </ListRow>
  );
}

export function ThreadsScreen({ isTab }: { isTab?: boolean }) {
  const { condo } = useAccount();
  const query = useListThreadsInfinite({}, PAGED);
  const newChat = condo && !condo.isPending ? { label: t('newChat'), onPress: openContacts } : null;
  return (
    <ScreenFrame
      title={t('title')}
      isTab={isTab}
      floatingButton={newChat && <FloatingButton icon="create-outline" {...newChat} />}
    >
      <PagedList
        query={query}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={{
          icon: 'chatbubbles',
          title: t('noThreads'),
          text: t('noThreadsText'),
          action: newChat ?? undefined,
        }}
      />
    </ScreenFrame>
  );
}

export function ThreadsTab() {
  return <ThreadsScreen isTab />;
}
