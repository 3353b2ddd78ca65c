import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { getListMessagesInfiniteQueryKey } from '@varanda/api';
import { queryClient } from '@/data/queryClient';
import { fetchMissedMessages, HISTORY_PARAMETERS } from './cache';

afterEach(() => queryClient.clear());

test('a message that the first response may predate is fetched again', async () => {
  const history = { pages: [{ items: [{ sequence: 1 }] }] };
  const queryKey = getListMessagesInfiniteQueryKey('thread', HISTORY_PARAMETERS);
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue(history);
  const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});

  fetchMissedMessages('thread', 1);

  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toEqual(history));
  unsubscribe();
});
