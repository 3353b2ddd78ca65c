import { type ThreadDetail, useListMessagesInfinite } from '@varanda/api';
import { Button, Column, EmptyState, sizes, spacing } from '@varanda/ui';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryBoundary } from '@/components/QueryBoundary';
import { PAGED } from '@/data/queryClient';
import { tCommon } from '@/i18n/common';
import { useAccount } from '@/session/AccountProvider';
import { HISTORY_PARAMETERS } from './cache';
import { MessageBubble, TypingBubble } from './MessageBubble';
import { t } from './messages';
import { useOutbox } from './outbox';
import { buildMessageRows, type MessageRow } from './rows';
import { useIsPeerTyping, useOpenThread } from './threadHooks';

/** Takes the height by which the keyboard lifts the composer over the list. */
function KeyboardSpacer() {
  const { height } = useReanimatedKeyboardAnimation();
  const { bottom } = useSafeAreaInsets();
  const style = useAnimatedStyle(() => ({ height: Math.max(-height.value - bottom, 0) }));
  return <Animated.View style={style} />;
}

export function MessageList({ thread: { id, peer } }: { thread: ThreadDetail }) {
  const userId = useAccount().profile.id;
  const query = useListMessagesInfinite(id, HISTORY_PARAMETERS, PAGED);
  const pages = query.data?.pages;
  const outbox = useOutbox();
  const list = useRef<FlatList<MessageRow>>(null);
  const isPeerTyping = useIsPeerTyping(id, peer.id);
  useOpenThread(id, pages?.[0]?.items[0]?.sequence);

  const rows = useMemo(() => {
    const entries = outbox.filter(({ threadId }) => threadId === id);
    return buildMessageRows(pages?.flatMap((page) => page.items) ?? [], entries, userId);
  }, [pages, outbox, id, userId]);

  const newestEntryId = rows[0]?.entry?.clientId;
  useEffect(() => {
    if (newestEntryId) list.current?.scrollToOffset({ offset: 0 });
  }, [newestEntryId]);

  const typingBubble = isPeerTyping ? <TypingBubble name={peer.name} /> : null;
  const hasFailedPage = query.isError && !query.isRefetchError;
  return (
    <>
      {rows.length === 0 ? (
        <Column fill justify="space-between" style={styles.content}>
          <QueryBoundary query={query}>
            {() => (
              <EmptyState icon="chatbubbles" title={t('emptyThread')} text={t('emptyThreadText')} />
            )}
          </QueryBoundary>
          {typingBubble}
        </Column>
      ) : (
        // FlashList 2.0 has no `inverted`, which keeps the newest message beside the composer.
        <FlatList
          ref={list}
          inverted
          data={rows}
          renderItem={({ item }) => <MessageBubble row={item} />}
          initialNumToRender={20}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={typingBubble}
          ListFooterComponent={
            hasFailedPage || query.isFetchingNextPage ? (
              <Button
                variant="plain"
                label={tCommon(query.isFetching ? 'loading' : 'retry')}
                isBusy={query.isFetching}
                onPress={pages ? query.fetchNextPage : query.refetch}
              />
            ) : null
          }
          onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        />
      )}
      <KeyboardSpacer />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
});
