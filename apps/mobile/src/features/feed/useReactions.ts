import type { InfiniteData } from '@tanstack/react-query';
import {
  type FeedPost,
  type FeedPostPage,
  getGetPostQueryKey,
  getListFeedInfiniteQueryKey,
  useSetPollVote,
  useSetPostLike,
} from '@varanda/api';
import { playSelectionHaptic } from '@varanda/ui';
import { queryClient, SKIP_REFETCH } from '@/data/queryClient';
import { useCondo } from '@/session/AccountProvider';

function patchCachedPost(condoId: string, postId: string, changes: Partial<FeedPost>): void {
  const patch = (post: FeedPost) => (post.id === postId ? { ...post, ...changes } : post);
  queryClient.setQueryData<FeedPost>(getGetPostQueryKey(postId), (post) => post && patch(post));
  queryClient.setQueriesData<InfiniteData<FeedPostPage>>(
    { queryKey: getListFeedInfiniteQueryKey(condoId) },
    (feed) =>
      feed && {
        ...feed,
        pages: feed.pages.map((page) => ({ ...page, items: page.items.map(patch) })),
      },
  );
}

/** Likes and votes show at once, and are undone if the server refuses them. */
export function useReactions(post: FeedPost) {
  const condoId = useCondo().id;
  // The scope sends one post's reactions in the order they were made.
  const options = { mutation: { ...SKIP_REFETCH.mutation, scope: { id: post.id } } };
  const like = useSetPostLike(options);
  const vote = useSetPollVote(options);

  function showOptimistically(changes: Partial<FeedPost>, request: Promise<unknown>) {
    playSelectionHaptic();
    patchCachedPost(condoId, post.id, changes);
    request.catch(() => {
      patchCachedPost(condoId, post.id, post);
      void queryClient.invalidateQueries();
    });
  }

  return {
    toggleLike() {
      const isLiked = !post.isLiked;
      showOptimistically(
        { isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) },
        like.mutateAsync({ postId: post.id, data: { isLiked } }),
      );
    },
    castVote(voteIndex: number) {
      const voteCounts = post.voteCounts.map(
        (count, index) => count + Number(index === voteIndex) - Number(index === post.voteIndex),
      );
      showOptimistically(
        { voteIndex, voteCounts },
        vote.mutateAsync({ postId: post.id, data: { voteIndex } }),
      );
    },
  };
}
