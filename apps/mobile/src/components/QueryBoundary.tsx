import type { UseQueryResult } from '@tanstack/react-query';
import { ApiError } from '@varanda/api';
import { Callout, Column, EmptyState, Skeleton, type SkeletonShape } from '@varanda/ui';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/data/connectivity';
import { tCommon } from '@/i18n/common';
import { getErrorText } from '@/i18n/errors';

type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
  refetch: () => unknown;
};

export interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** Cached data stays visible through an outage, but not once the server refuses it. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  const isRefused = error instanceof ApiError && [403, 404].includes(error.status ?? 0);
  return isRefused ? undefined : data;
}

export function StaleDataWarning({ error }: { error: Error | null }) {
  return error && <Callout tone="warning" text={getErrorText(error)} />;
}

/** Renders the loading, error and offline states of `query`, or `children` with its data. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>) {
  const isOnline = useIsOnline();
  const data = getVisibleData(query);
  if (data !== undefined) {
    return (
      <Column>
        <StaleDataWarning error={query.error} />
        {children(data)}
      </Column>
    );
  }
  if (!isOnline) {
    const text = tCommon('offlineEmpty');
    return (
      <EmptyState icon="cloud-offline" tone="neutral" title={tCommon('loadFailed')} text={text} />
    );
  }
  if (!query.error) return <Skeleton shape={skeleton ?? 'rows'} label={tCommon('loading')} />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={tCommon('loadFailed')}
      text={getErrorText(query.error)}
      action={{ label: tCommon('retry'), isBusy: query.isFetching, onPress: query.refetch }}
    />
  );
}
