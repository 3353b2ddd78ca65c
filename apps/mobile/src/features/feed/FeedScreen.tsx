import { useListFeedInfinite } from '@varanda/api';
import { Callout, Column, FloatingButton } from '@varanda/ui';
import { router } from 'expo-router';
import { PagedList } from '@/components/PagedList';
import { ActionSheet, useSheet } from '@/components/sheets';
import { TabFrame } from '@/components/TabScreen';
import { useIsOnline } from '@/data/connectivity';
import { PAGED } from '@/data/queryClient';
import { MessagesButton } from '@/features/chat/MessagesButton';
import { InboxButton } from '@/features/notifications/InboxButton';
import { FeedCampaigns, useFeedCampaigns } from '@/features/purchases/FeedCampaigns';
import { useAccount, useCondo } from '@/session/AccountProvider';
import { AttentionStrip } from './AttentionStrip';
import { FeedShortcuts } from './FeedShortcuts';
import { t } from './messages';
import { PostCard } from './PostCard';

const openComposer = () => router.push('/posts/new');

export function FeedScreen() {
  const condo = useCondo();
  const [firstName = ''] = useAccount().profile.name.split(' ');
  const isOnline = useIsOnline();
  const kindSheet = useSheet();
  const query = useListFeedInfinite(condo.id, undefined, PAGED);
  const posts = query.data?.pages.flatMap((page) => page.items) ?? [];
  const campaignStrip = <FeedCampaigns purchases={useFeedCampaigns()} />;
  // Campaigns follow the pinned notices, which the server sorts first.
  const lastPinnedId = posts.filter((post) => post.pinned).at(-1)?.id;
  return (
    <TabFrame
      title={t('greeting', { name: firstName })}
      actions={
        <>
          <MessagesButton />
          <InboxButton />
        </>
      }
      floatingButton={
        <FloatingButton
          icon="create-outline"
          label={t('post')}
          disabled={!isOnline}
          onPress={condo.isManager ? kindSheet.open : openComposer}
        />
      }
    >
      <PagedList
        query={query}
        layout="cards"
        header={
          <>
            <FeedShortcuts />
            <AttentionStrip />
            {!isOnline && <Callout text={t('postingOffline')} />}
            {query.data && !lastPinnedId && campaignStrip}
          </>
        }
        renderItem={(post) => (
          <Column>
            <PostCard post={post} />
            {post.id === lastPinnedId && campaignStrip}
          </Column>
        )}
        empty={{
          icon: 'chatbubbles',
          title: t('empty'),
          action: { label: t('writePost'), disabled: !isOnline, onPress: openComposer },
        }}
      />
      <ActionSheet
        {...kindSheet}
        title={t('post')}
        actions={[
          { label: t('newNotice'), icon: 'megaphone', onPress: () => router.push('/notices/new') },
          { label: t('newPost'), icon: 'create', onPress: openComposer },
        ]}
      />
    </TabFrame>
  );
}
