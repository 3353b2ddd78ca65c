import type { FeedPost } from '@varanda/api';
import {
  Column,
  createStyles,
  Icon,
  Row,
  radius,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@varanda/ui';
import { View } from 'react-native';
import { useIsOnline } from '@/data/connectivity';
import { formatPercent } from '@/i18n/format';

export function countVotes(post: FeedPost): number {
  return post.voteCounts.reduce((sum, count) => sum + count, 0);
}

export function Poll({ post, onVote }: { post: FeedPost; onVote: (index: number) => void }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const voteCount = countVotes(post);
  return (
    <Column gap="sm" role="radiogroup">
      {post.pollOptions.map((option, index) => {
        const isChosen = index === post.voteIndex;
        const ratio = voteCount && (post.voteCounts[index] ?? 0) / voteCount;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isChosen}
            // `disabled` would dim the results, which stay worth reading offline.
            aria-disabled={!isOnline}
            style={styles.option}
            onPress={isOnline ? () => onVote(index) : undefined}
          >
            <View
              style={[styles.share, isChosen && styles.chosenShare, { width: `${ratio * 100}%` }]}
            />
            <Row gap="sm" style={styles.label}>
              <Row gap="xs" fill>
                <Text variant="label">{option}</Text>
                {isChosen && <Icon name="checkmark-circle" size={16} color="primary" />}
              </Row>
              <Text variant="label" numeric>
                {formatPercent(ratio)}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  share: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.neutralTint },
  chosenShare: { backgroundColor: colors.primaryTint },
  label: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
}));
