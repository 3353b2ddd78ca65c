import type { Photo } from '@varanda/api';
import {
  Badge,
  Column,
  createStyles,
  Icon,
  ProgressBar,
  Row,
  Stepper,
  Text,
  type TextVariant,
} from '@varanda/ui';
import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { getFullSource, getThumbnailSource } from '@/components/files/sources';
import { tCommon } from '@/i18n/common';
import { formatMoney, formatNumber, formatPercent } from '@/i18n/format';
import {
  type Campaign,
  describeNextGoal,
  formatQuantity,
  getProgressColor,
  getStatusBadge,
  listPriceSteps,
} from './campaign';
import { useNow } from './hooks';
import { t } from './messages';

export function StatusBadge({ campaign }: { campaign: Campaign }) {
  return <Badge {...getStatusBadge(campaign, useNow())} />;
}

interface ProductImageProps {
  photo: Photo | undefined;
  isLarge?: boolean;
  style: StyleProp<ViewStyle>;
}

export function ProductImage({ photo, isLarge, style }: ProductImageProps) {
  return (
    <View aria-hidden style={[useStyles().image, style]}>
      <Icon name="basket" size={isLarge ? 64 : 32} color="primary" />
      {photo && (
        <Image
          source={isLarge ? getFullSource(photo) : getThumbnailSource(photo)}
          recyclingKey={photo.id}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface PriceTagProps {
  priceCents: number;
  comparisonCents: number | null;
  variant: TextVariant;
}

export function PriceTag({ priceCents, comparisonCents, variant }: PriceTagProps) {
  const styles = useStyles();
  const discount = comparisonCents ? 1 - priceCents / comparisonCents : 0;
  const comparison = formatMoney(comparisonCents ?? 0);
  const isLarge = variant === 'amount';
  return (
    <Row gap="sm" wrap style={styles.prices}>
      <Text variant={variant} numeric>
        {formatMoney(priceCents)}
      </Text>
      {discount > 0 && isLarge && (
        <Text
          color="textMuted"
          aria-label={t('shopPriceValue', { price: comparison })}
          style={styles.struck}
        >
          {comparison}
        </Text>
      )}
      {discount >= 0.01 && (
        <Badge tone="success" label={t('discount', { percent: formatPercent(discount) })} />
      )}
    </Row>
  );
}

/** Progress towards the next goal: the minimum, or else the next tier. */
export function GoalProgress({ campaign, ownQty }: { campaign: Campaign; ownQty?: number | null }) {
  const { committedQty, minQty, status } = campaign;
  const goal = listPriceSteps(campaign).find((step) => step.minQty > committedQty);
  const isOpen = status === 'open';
  const summary =
    committedQty < minQty
      ? t('ofMinimum', { qty: formatNumber(committedQty), minimum: formatNumber(minQty) })
      : t('committed', { quantity: formatQuantity(committedQty, campaign.unitLabel) });
  return (
    <Column gap="sm">
      <ProgressBar
        ratio={committedQty / ((isOpen && goal?.minQty) || minQty)}
        color={getProgressColor(campaign)}
      />
      <Row gap="sm" stack>
        <Column gap="none" fill>
          <Text variant="captionBold">{summary}</Text>
          {isOpen && (
            <Text variant="caption" color="textMuted">
              {describeNextGoal(campaign)}
            </Text>
          )}
        </Column>
        {ownQty ? <Badge tone="primary" label={t('yourQty', { qty: ownQty })} /> : null}
      </Row>
    </Column>
  );
}

export function QuantityStepper(props: {
  value: number;
  max: number;
  onChange(qty: number): void;
}) {
  return (
    <Stepper
      {...props}
      min={1}
      decreaseLabel={tCommon('decrease')}
      increaseLabel={tCommon('increase')}
    />
  );
}

const useStyles = createStyles((colors) => ({
  image: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
  prices: { rowGap: 0 },
  struck: { textDecorationLine: 'line-through' },
}));
