import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import {
  Button,
  Column,
  EmptyState,
  type EmptyStateProps,
  GroupItem,
  sizes,
  spacing,
  useColors,
} from '@varanda/ui';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { tCommon } from '@/i18n/common';
import { getVisibleData, QueryBoundary, StaleDataWarning } from './QueryBoundary';
import { CONTENT_BOTTOM_PADDING, usePullToRefresh } from './Screen';

interface ListProps<Item> {
  renderItem: (item: Item, index: number) => ReactNode;
  /** `rows` share one card, with dividers; each of `cards` draws its own. */
  layout?: 'rows' | 'cards';
  /** Scrolls with the list, and is shown in every state. */
  header?: ReactNode;
}

interface VirtualListProps<Item> extends ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  placeholder?: ReactElement;
  footer?: ReactElement | null;
  onEndReached?: () => void;
}

/** A virtualized list of `items` already in memory. Rows are recycled: key a row that has state. */
export function VirtualList<Item>({ items, layout = 'rows', ...props }: VirtualListProps<Item>) {
  return (
    <FlashList
      {...usePullToRefresh()}
      data={items}
      keyExtractor={props.getKey}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        props.header ? <Column style={styles.card}>{props.header}</Column> : null
      }
      ListEmptyComponent={props.placeholder}
      ListFooterComponent={props.footer}
      ListFooterComponentStyle={styles.gap}
      onEndReached={props.onEndReached}
      renderItem={({ item, index }) =>
        layout === 'rows' ? (
          <GroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            {props.renderItem(item, index)}
          </GroupItem>
        ) : (
          <View style={styles.card}>{props.renderItem(item, index)}</View>
        )
      }
    />
  );
}

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<{ items: Item[] }, unknown>>;

function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const colors = useColors();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.primary} style={styles.footer} />;
  }
  if (!query.isFetchNextPageError) return null;
  return <Button variant="plain" label={tCommon('retry')} onPress={query.fetchNextPage} />;
}

interface PagedListProps<Item> extends ListProps<Item> {
  query: PagedQuery<Item>;
  empty: EmptyStateProps;
}

/** A cursor-paginated list with its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  header,
  ...list
}: PagedListProps<Item>) {
  const data = getVisibleData(query);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const staleError = items.length > 0 && query.isRefetchError ? query.error : null;
  return (
    <VirtualList
      {...list}
      items={items}
      getKey={(item) => item.id}
      header={
        (header || staleError) && (
          <>
            {header}
            <StaleDataWarning error={staleError} />
          </>
        )
      }
      placeholder={
        <QueryBoundary query={query} skeleton={list.layout}>
          {() => <EmptyState {...empty} />}
        </QueryBoundary>
      }
      footer={<NextPageStatus query={query} />}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
    />
  );
}

export const NO_SEARCH_RESULTS: EmptyStateProps = {
  icon: 'search',
  tone: 'neutral',
  title: tCommon('noResults'),
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: CONTENT_BOTTOM_PADDING },
  card: { paddingBottom: spacing.md },
  gap: { paddingTop: spacing.md },
  footer: { padding: spacing.lg },
});
