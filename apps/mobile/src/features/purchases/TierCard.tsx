import {
  Badge,
  Card,
  Column,
  createStyles,
  Icon,
  Row,
  radius,
  spacing,
  Text,
  useColors,
  useIsLargeText,
} from '@varanda/ui';
import { View } from 'react-native';
import { formatMoney, formatNumber } from '@/i18n/format';
import {
  type Campaign,
  describeNextGoal,
  formatQuantity,
  getProgressColor,
  listPriceSteps,
  type PriceStep,
} from './campaign';
import { t } from './messages';

const TRACK_HEIGHT = 10;
const MARKER_SIZE = 20;
const MAX_HORIZONTAL_STEP_COUNT = 3;

/** The filled share of the track, on which each step sits at the centre of an equal column. */
function getTrackRatio(steps: PriceStep[], qty: number): number {
  const getPosition = (index: number) => Math.max(0, (index + 0.5) / steps.length);
  const nextIndex = steps.findIndex((step) => step.minQty > qty);
  const next = steps[nextIndex];
  if (!next) return 1;
  const startQty = steps[nextIndex - 1]?.minQty ?? 0;
  const start = getPosition(nextIndex - 1);
  return start + ((getPosition(nextIndex) - start) * (qty - startQty)) / (next.minQty - startQty);
}

function TierTrack({ campaign }: { campaign: Campaign }) {
  const styles = useStyles();
  const colors = useColors();
  const accent = getProgressColor(campaign);
  const { committedQty, minQty } = campaign;
  const steps = listPriceSteps(campaign);
  const isLargeText = useIsLargeText();
  const isHorizontal =
    steps.length > 1 && steps.length <= MAX_HORIZONTAL_STEP_COUNT && !isLargeText;
  const goalQty = steps.at(-1)?.minQty ?? minQty;
  const ratio = isHorizontal ? getTrackRatio(steps, committedQty) : committedQty / goalQty;
  const current = steps.filter((step) => step.minQty <= committedQty).at(-1);
  return (
    <Column gap="sm">
      <View
        role="progressbar"
        aria-label={t('committed', { quantity: formatQuantity(committedQty, campaign.unitLabel) })}
        aria-valuemin={0}
        aria-valuemax={goalQty}
        aria-valuenow={Math.min(committedQty, goalQty)}
        style={styles.track}
      >
        <View
          style={[
            styles.fill,
            { width: `${Math.min(ratio, 1) * 100}%`, backgroundColor: colors[accent] },
          ]}
        />
      </View>
      {steps.length > 1 && (
        <View style={isHorizontal ? styles.columns : styles.rows}>
          {steps.map((step) => {
            const price = formatMoney(step.unitPriceCents);
            const qty = formatNumber(step.minQty);
            return (
              <View
                key={step.minQty}
                accessible
                aria-label={t('tierLabel', { price, qty })}
                style={isHorizontal ? styles.column : styles.row}
              >
                <View
                  style={[
                    styles.marker,
                    isHorizontal && styles.trackMarker,
                    step.minQty <= committedQty && { borderColor: colors[accent] },
                  ]}
                />
                <Text variant="label" color={step === current ? accent : 'text'} numeric>
                  {price}
                </Text>
                <Text variant="caption" color="textMuted">
                  {qty}+
                </Text>
              </View>
            );
          })}
        </View>
      )}
    </Column>
  );
}

export function TierCard({ campaign }: { campaign: Campaign }) {
  const styles = useStyles();
  const { committedQty, minQty, unitLabel } = campaign;
  const isOpen = campaign.status === 'open';
  return (
    <Card>
      <Row gap="sm" stack>
        <Text variant="label" fill aria-live="polite">
          {t('committed', { quantity: formatQuantity(committedQty, unitLabel) })}
        </Text>
        {committedQty < minQty && (
          <Badge label={t('minimumValue', { qty: formatNumber(minQty) })} />
        )}
        {committedQty >= minQty && isOpen && (
          <Badge tone="success" icon="checkmark" label={t('minimumReached')} />
        )}
      </Row>
      <TierTrack campaign={campaign} />
      {isOpen && (
        <Row gap="sm" style={styles.goal}>
          <Icon name="sparkles" size={16} color="primary" />
          <Text variant="label" fill>
            {describeNextGoal(campaign)}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: TRACK_HEIGHT,
    marginTop: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralTint,
  },
  fill: { height: TRACK_HEIGHT, borderRadius: radius.pill },
  // The negative margin centres the markers on the track.
  columns: { flexDirection: 'row', marginTop: -spacing.sm - (TRACK_HEIGHT + MARKER_SIZE) / 2 },
  column: { flex: 1, alignItems: 'center' },
  rows: { gap: spacing.xs, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.textMuted,
    backgroundColor: colors.surface,
  },
  trackMarker: { marginBottom: spacing.xs },
  goal: { padding: spacing.md, borderRadius: radius.tile, backgroundColor: colors.background },
}));
