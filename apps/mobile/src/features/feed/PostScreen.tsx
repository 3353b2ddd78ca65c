import {
  type FeedPost,
  type PostComment,
  useAddPostComment,
  useDeletePostComment,
  useGetPost,
  useListPostCommentsInfinite,
} from '@varanda/api';
import { Column, IconButton, Section, spacing, Text } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { CommentBar } from '@/components/CommentBar';
import { PagedList } from '@/components/PagedList';
import { QueryScreen } from '@/components/QueryScreen';
import { ScreenFrame } from '@/components/Screen';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { showSuccessToast } from '@/components/toast';
import { PAGED } from '@/data/queryClient';
import { tCommon } from '@/i18n/common';
import { useAccount, useCondo } from '@/session/AccountProvider';
import { AuthorLine } from './AuthorLine';
import { t } from './messages';
import { NoticeReach } from './NoticeReach';
import { PostCard, RemovedLine } from './PostCard';
import { PostMenu } from './PostMenu';

function CommentRow({ comment }: { comment: PostComment }) {
  const { profile, condo } = useAccount();
  const canDelete = condo?.isManager || profile.id === comment.author.id;
  const sheet = useSheet();
  const remove = useDeletePostComment({ mutation: { onSuccess: sheet.onClose } });
  return (
    <Column gap="sm" style={styles.comment}>
      {comment.deletedAt ? (
        <RemovedLine text={t('commentRemoved')} />
      ) : (
        <>
          <AuthorLine
            item={comment}
            menu={
              canDelete && (
                <IconButton
                  plain
                  icon="trash-outline"
                  label={tCommon('delete')}
                  onPress={sheet.open}
                />
              )
            }
          />
          <Text selectable>{comment.text}</Text>
        </>
      )}
      <ConfirmSheet
        {...sheet}
        title={t('deleteComment')}
        text={t('deleteText')}
        confirmLabel={tCommon('delete')}
        isDestructive
        mutation={remove}
        onConfirm={() => remove.mutate({ commentId: comment.id })}
      />
    </Column>
  );
}

function PostThread({ post }: { post: FeedPost }) {
  const { isManager } = useCondo();
  const comments = useListPostCommentsInfinite(post.id, undefined, PAGED);
  const addComment = useAddPostComment({
    mutation: { onSuccess: () => showSuccessToast(t('commentSent')) },
  });
  const isRemoved = Boolean(post.deletedAt);
  return (
    <ScreenFrame
      title={t(post.isNotice ? 'notice' : 'postTitle')}
      actions={!isRemoved && <PostMenu post={post} />}
      footer={
        !isRemoved && (
          <CommentBar
            label={t('writeComment')}
            mutation={addComment}
            onSend={(text, onSuccess) =>
              addComment.mutate({ postId: post.id, data: { text } }, { onSuccess })
            }
          />
        )
      }
    >
      <PagedList
        query={comments}
        header={
          <>
            <PostCard post={post} isExpanded />
            {isManager && !isRemoved && post.isNotice && <NoticeReach postId={post.id} />}
            <Section title={t('comments')} />
          </>
        }
        renderItem={(comment) => <CommentRow key={comment.id} comment={comment} />}
        empty={{ icon: 'chatbubble-ellipses', tone: 'neutral', title: t('noComments') }}
      />
    </ScreenFrame>
  );
}

export function PostScreen() {
  const query = useGetPost(useLocalSearchParams<{ id: string }>().id, { query: { staleTime: 0 } });
  return (
    <QueryScreen title={t('postTitle')} query={query} skeleton="cards">
      {(post) => <PostThread post={post} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ comment: { paddingVertical: spacing.md } });
