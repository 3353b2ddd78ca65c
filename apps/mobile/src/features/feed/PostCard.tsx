import { type FeedPost, useMarkNoticeRead } from '@varanda/api';
import {
  Badge,
  Button,
  Card,
  Column,
  Icon,
  type IconName,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@varanda/ui';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PhotoGrid } from '@/components/files/PhotoGrid';
import { PersonAvatar } from '@/components/PersonAvatar';
import { useIsOnline } from '@/data/connectivity';
import { formatAge, joinParts } from '@/i18n/format';
import { AuthorLine, describeAuthor } from './AuthorLine';
import { t } from './messages';
import { countVotes, Poll } from './Poll';
import { PostMenu } from './PostMenu';
import { useReactions } from './useReactions';

const PREVIEW_LINE_COUNT = 6;

interface PostCardProps {
  post: FeedPost;
  /** On the post's own screen: the full text, and no link to itself. */
  isExpanded?: boolean;
}

function PostBody({ post, isExpanded, children }: PostCardProps & { children?: ReactNode }) {
  const content = (
    <Column gap="xs">
      {children}
      {post.text !== '' && (
        <Text
          color={post.isNotice && !isExpanded ? 'textMuted' : 'text'}
          selectable={isExpanded}
          numberOfLines={isExpanded ? undefined : PREVIEW_LINE_COUNT}
        >
          {post.text}
        </Text>
      )}
    </Column>
  );
  if (isExpanded) return content;
  return (
    <Touchable role="link" style={styles.link} onPress={() => router.push(`/posts/${post.id}`)}>
      {content}
    </Touchable>
  );
}

function ReadStatus({ post }: { post: FeedPost }) {
  const isOnline = useIsOnline();
  const markRead = useMarkNoticeRead();
  if (!post.isRead) {
    return (
      <Button
        variant="soft"
        compact
        label={t('markRead')}
        disabled={!isOnline}
        isBusy={markRead.isPending}
        onPress={() => markRead.mutate({ postId: post.id })}
      />
    );
  }
  if (post.readCount === null) return <Badge tone="success" icon="checkmark" label={t('read')} />;
  return <Badge tone="info" icon="eye" label={t('readCount', { count: post.readCount })} />;
}

function NoticeCard({ post, isExpanded }: PostCardProps) {
  return (
    <Card>
      <Row gap="sm">
        <Row gap="sm" fill wrap>
          {post.urgent ? (
            <Badge tone="danger" label={t('urgent')} />
          ) : (
            <Badge tone="info" icon="megaphone" label={t('notice')} />
          )}
          {post.pinned && <Badge icon="pin" label={t('pinned')} />}
        </Row>
        <Text variant="caption" color="textMuted">
          {formatAge(post.createdAt)}
        </Text>
      </Row>
      <PostBody post={post} isExpanded={isExpanded}>
        <Text variant={isExpanded ? 'heading' : 'subheading'}>{post.title}</Text>
      </PostBody>
      <PhotoGrid photos={post.photos} />
      <Row gap="sm" stack>
        <Row gap="sm" fill>
          <PersonAvatar person={post.author} size={28} />
          <Text variant="caption" color="textMuted">
            {joinParts(post.author.name, describeAuthor(post))}
          </Text>
        </Row>
        <ReadStatus key={post.id} post={post} />
      </Row>
    </Card>
  );
}

interface CounterProps {
  icon: IconName;
  label: string;
  count: number;
  /** Makes the counter a toggle. */
  isActive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function Counter({ icon, label, count, isActive, disabled, onPress }: CounterProps) {
  const color = isActive ? 'primary' : 'textMuted';
  return (
    <Touchable
      aria-label={`${label}, ${count}`}
      role={isActive === undefined ? 'button' : 'checkbox'}
      aria-checked={isActive}
      disabled={disabled}
      style={styles.counter}
      onPress={onPress}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" color={color} numeric>
        {count}
      </Text>
    </Touchable>
  );
}

function NeighborPostCard({ post, isExpanded }: PostCardProps) {
  const { toggleLike, castVote } = useReactions(post);
  const isOnline = useIsOnline();
  const hasPoll = post.pollOptions.length > 0;
  return (
    <Card>
      <AuthorLine item={post} menu={!isExpanded && <PostMenu post={post} plain />} />
      {post.text !== '' && <PostBody post={post} isExpanded={isExpanded} />}
      <PhotoGrid photos={post.photos} />
      {hasPoll && <Poll post={post} onVote={castVote} />}
      <Row style={styles.counters}>
        <Counter
          icon={post.isLiked ? 'heart' : 'heart-outline'}
          label={t('like')}
          count={post.likeCount}
          isActive={post.isLiked}
          disabled={!isOnline}
          onPress={toggleLike}
        />
        {!isExpanded && (
          <Counter
            icon="chatbubble-outline"
            label={t('comments')}
            count={post.commentCount}
            onPress={() => router.push(`/posts/${post.id}`)}
          />
        )}
        {hasPoll && (
          <Text variant="caption" color="textMuted" align="right" fill>
            {t('votes', { count: countVotes(post) })}
          </Text>
        )}
      </Row>
    </Card>
  );
}

export function RemovedLine({ text }: { text: string }) {
  return (
    <Row gap="sm">
      <Icon name="ban" size={16} color="textMuted" />
      <Text color="textMuted">{text}</Text>
    </Row>
  );
}

export const PostCard = memo(function PostCard(props: PostCardProps) {
  if (props.post.deletedAt) {
    return (
      <Card>
        <RemovedLine text={t('postRemoved')} />
      </Card>
    );
  }
  return props.post.isNotice ? <NoticeCard {...props} /> : <NeighborPostCard {...props} />;
});

const styles = StyleSheet.create({
  // The padding reaches into the card's gaps, so one line of text is still a full touch target.
  link: { paddingVertical: spacing.md, marginVertical: -spacing.md },
  counters: { marginVertical: -spacing.sm },
  counter: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
