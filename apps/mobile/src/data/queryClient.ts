import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { ApiError, getGetProfileQueryKey } from '@varanda/api';
import Constants from 'expo-constants';
import { showUnhandledError } from '@/components/errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `skipsRefetch`: the mutation stores nothing, or it updates the cache itself. */
    mutationMeta: { skipsRefetch?: boolean };
  }
}

const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
// Android's AsyncStorage cannot read a value over 2 MB.
const MAX_PERSISTED_LENGTH = 1_000_000;
const ACCESS_ERROR_CODES = ['membership_pending', 'role_forbidden', 'not_found'];

/** Options for a generated mutation hook that previews, uploads or updates the cache itself. */
export const SKIP_REFETCH = { mutation: { meta: { skipsRefetch: true } } };

/** Options for a generated infinite query hook. */
export const PAGED = {
  query: {
    initialPageParam: undefined,
    getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor ?? undefined,
  },
};

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: CACHE_LIFETIME_MS,
      refetchOnReconnect: 'always',
      // A retry waits until the app is online again. Other failures are shown with Retry.
      retry: (_, error) => error instanceof ApiError && error.code === 'offline',
    },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError(error) {
      // The user's membership may have changed; the profile decides which screens they get.
      if (error instanceof ApiError && ACCESS_ERROR_CODES.includes(error.code)) {
        void refetchProfile();
      }
    },
  }),
  mutationCache: new MutationCache({
    onError: showUnhandledError,
    // Every write refreshes what is on screen, and so does a conflict, which shows it is stale.
    onSettled(_data, error, _variables, _context, mutation) {
      const isStale = !error || (error instanceof ApiError && error.status === 409);
      if (isStale && !mutation.meta?.skipsRefetch) void queryClient.invalidateQueries();
    },
  }),
});

export function refetchProfile(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getGetProfileQueryKey() });
}

function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages ? { pages: pages.slice(0, 1), pageParams: pageParams?.slice(0, 1) } : data;
}

/** Serializes the profile, then the most recently fetched queries that fit the size limit. */
function serializeCache(client: PersistedClient): string {
  const [profileKey] = getGetProfileQueryKey();
  let length = 0;
  const queries = client.clientState.queries
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: keepFirstPage(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      length += JSON.stringify(query).length;
      return length < MAX_PERSISTED_LENGTH || query.queryKey[0] === profileKey;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    key: 'varanda.queries',
    storage: AsyncStorage,
    serialize: serializeCache,
  }),
  maxAge: CACHE_LIFETIME_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: (query: { state: { data: unknown } }) => query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};
