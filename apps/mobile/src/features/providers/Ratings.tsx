import type { ProviderProfile, ProviderReview } from '@varanda/api';
import {
  Avatar,
  Card,
  Column,
  Icon,
  ListRow,
  ProgressBar,
  playSelectionHaptic,
  Row,
  spacing,
  Text,
  Touchable,
} from '@varanda/ui';
import { StyleSheet } from 'react-native';
import { formatAge, formatNumber, joinParts } from '@/i18n/format';
import { t } from './messages';

const RATINGS = [1, 2, 3, 4, 5];

function Star({ value, rating, size }: { value: number; rating: number; size: number }) {
  const fill = rating - value + 1;
  const partialName = fill >= 0.25 ? 'star-half' : 'star-outline';
  return <Icon name={fill >= 0.75 ? 'star' : partialName} size={size} color="chart3" />;
}

export function Stars({ rating, size = 14 }: { rating: number; size?: number }) {
  const label = t('starCount', { count: Math.round(rating) });
  return (
    <Row gap="none" accessible role="img" aria-label={label}>
      {RATINGS.map((value) => (
        <Star key={value} value={value} rating={rating} size={size} />
      ))}
    </Row>
  );
}

export function StarInput({
  rating,
  onChange,
}: {
  rating: number;
  onChange(rating: number): void;
}) {
  return (
    <Row gap="xs" role="radiogroup">
      {RATINGS.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={t('starCount', { count: value })}
          aria-checked={value === rating}
          style={styles.starButton}
          onPress={() => {
            playSelectionHaptic();
            onChange(value);
          }}
        >
          <Star value={value} rating={rating} size={40} />
        </Touchable>
      ))}
    </Row>
  );
}

export function RatingLine(rated: { ratingAvg: number; ratingCount: number }) {
  const count = rated.ratingCount;
  return (
    <Row gap="xs">
      {count > 0 && (
        <>
          <Icon name="star" size={14} color="chart3" />
          <Text variant="captionBold">{formatNumber(rated.ratingAvg, 1, 1)}</Text>
        </>
      )}
      <Text variant="caption" color="textMuted">
        {count > 0 ? `· ${t('ratingCount', { count })}` : t('unrated')}
      </Text>
    </Row>
  );
}

export function RatingCard({ provider }: { provider: ProviderProfile }) {
  const { ratingAvg, ratingCount, starCounts } = provider;
  if (ratingCount === 0) return null;
  return (
    <Card>
      <Row gap="xl">
        <Column gap="xs" align="center">
          <Text variant="amount" numeric>
            {formatNumber(ratingAvg, 1, 1)}
          </Text>
          <Stars rating={ratingAvg} />
          <Text variant="caption" color="textMuted">
            {t('ratingCount', { count: ratingCount })}
          </Text>
        </Column>
        <Column gap="none" fill>
          {[...RATINGS].reverse().map((rating) => {
            const count = starCounts[rating - 1] ?? 0;
            const label = `${t('starCount', { count: rating })}: ${t('ratingCount', { count })}`;
            return (
              <Row key={rating} gap="sm" accessible aria-label={label}>
                <Text variant="caption" color="textMuted" numeric>
                  {rating}
                </Text>
                <Column fill>
                  <ProgressBar ratio={count / ratingCount} color="chart3" />
                </Column>
              </Row>
            );
          })}
        </Column>
      </Row>
    </Card>
  );
}

export function ReviewRow({ review }: { review: ProviderReview }) {
  return (
    <Column gap="none">
      <ListRow
        leading={<Avatar name={review.firstName} />}
        title={review.firstName}
        subtitle={joinParts(review.isSameCondo && t('neighbor'), formatAge(review.ratedAt))}
        trailing={<Stars rating={review.rating} />}
      />
      {review.review && <Text style={styles.review}>{review.review}</Text>}
    </Column>
  );
}

export const NO_REVIEWS = { icon: 'star', title: t('unrated'), text: t('unratedText') } as const;

const styles = StyleSheet.create({
  starButton: { padding: spacing.xs },
  review: { paddingBottom: spacing.md },
});
