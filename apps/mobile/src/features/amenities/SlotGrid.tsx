import type { AmenitySlot } from '@varanda/api';
import {
  Callout,
  createStyles,
  radius,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
} from '@varanda/ui';
import { View } from 'react-native';
import { formatDate } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { formatTimeRange } from './display';
import { t } from './messages';

/** A day with more slots shows only their start times, in twice as many columns. */
const MAX_WIDE_SLOT_COUNT = 6;

interface SlotTileProps {
  slot: AmenitySlot;
  capacity: number;
  isCompact: boolean;
  isSelected: boolean;
  onSelect?: (start: string) => void;
}

function describeSlot({ slot, capacity, isSelected }: SlotTileProps): string {
  if (isSelected) return t('slotSelected');
  if (slot.isOwn) return t('slotOwn');
  if (slot.state === 'free' && capacity > 1)
    return t('remainingCapacity', { count: slot.placesLeft });
  return t(`slot_${slot.state}`);
}

function SlotTile(props: SlotTileProps) {
  const { slot, isCompact, isSelected, onSelect } = props;
  const styles = useStyles();
  const { timeZone } = useCondo();
  const isFree = slot.state === 'free';
  const isSelectable = isFree && onSelect !== undefined;
  const columnCount = (useIsLargeText() ? 1 : 2) * (isCompact ? 2 : 1);
  const range = formatTimeRange(slot, timeZone);
  const description = describeSlot(props);
  const accent = (isSelected && 'primary') || (slot.isOwn && 'success');
  // A disabled Touchable dims its text below the required contrast.
  const Container = isSelectable ? Touchable : View;
  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <Container
        accessible
        role="radio"
        aria-label={`${range}, ${description}`}
        aria-checked={isSelected}
        aria-disabled={!isSelectable}
        style={[
          styles.tile,
          isCompact && styles.compactTile,
          !isFree && styles.unavailable,
          accent && styles[accent],
        ]}
        {...(isSelectable && { onPress: () => onSelect(slot.start) })}
      >
        <Text variant="label" numeric color={accent || (isFree ? 'text' : 'textMuted')}>
          {isCompact ? formatDate(slot.start, 'time', timeZone) : range}
        </Text>
        <Text variant="caption" color={accent || 'textMuted'}>
          {description}
        </Text>
      </Container>
    </View>
  );
}

interface SlotGridProps {
  slots: AmenitySlot[];
  capacity: number;
  selectedStart?: string;
  /** Undefined makes the grid read-only. */
  onSelect?: (start: string) => void;
}

export function SlotGrid({ slots, capacity, selectedStart, onSelect }: SlotGridProps) {
  const styles = useStyles();
  const remainingSlots = slots.filter(({ state }) => state !== 'past');
  if (remainingSlots.length === 0) return <Callout icon="moon" text={t('noSlotsLeft')} />;
  const blockReason = remainingSlots.find((slot) => slot.blockReason)?.blockReason;
  return (
    <>
      {blockReason && (
        <Callout
          tone="warning"
          icon="construct"
          title={t('closedForMaintenance')}
          text={blockReason}
        />
      )}
      <View style={styles.grid}>
        {remainingSlots.map((slot) => (
          <SlotTile
            key={slot.start}
            slot={slot}
            capacity={capacity}
            isCompact={slots.length > MAX_WIDE_SLOT_COUNT}
            isSelected={slot.start === selectedStart}
            onSelect={onSelect}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compactTile: { alignItems: 'center', paddingHorizontal: 0, paddingVertical: 6 },
  unavailable: { backgroundColor: colors.neutralTint, borderColor: colors.neutralTint },
  primary: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  success: { backgroundColor: colors.successTint, borderColor: colors.successTint },
}));
