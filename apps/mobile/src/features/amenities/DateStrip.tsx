import type { AvailabilityDay } from '@varanda/api';
import {
  type ColorName,
  Column,
  createStyles,
  IconButton,
  maxFontScale,
  playSelectionHaptic,
  Row,
  radius,
  sizes,
  spacing,
  Text,
  Touchable,
  useColors,
  useIsLargeText,
} from '@varanda/ui';
import { parseISO } from 'date-fns';
import { View } from 'react-native';
import { useSheet } from '@/components/sheets';
import { capitalize, formatApiDate, formatDate, joinParts } from '@/i18n/format';
import { useServices } from '@/platform/services';
import { t } from './messages';
import { DAYS_PER_WEEK, shiftDate } from './schedule';

interface DayTileProps {
  date: string;
  availability?: AvailabilityDay;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** Green while more than half of the remaining slots are free, then amber, then grey. */
function summarizeDay({ slots }: AvailabilityDay): { label: string; color: ColorName } {
  const count = slots.filter(({ state }) => state === 'free').length;
  const remainingCount = slots.filter(({ state }) => state !== 'past').length;
  const label = t('freeSlots', { count });
  if (count === 0) return { label, color: 'border' };
  return { label, color: count * 2 > remainingCount ? 'success' : 'chart3' };
}

function DayTile({ date, availability, isSelected, ...touchable }: DayTileProps) {
  const styles = useStyles();
  const colors = useColors();
  const summary = availability && summarizeDay(availability);
  const dotColor = summary && colors[isSelected ? 'onPrimary' : summary.color];
  return (
    <Touchable
      {...touchable}
      role="radio"
      aria-checked={isSelected}
      aria-label={joinParts(formatDate(date, 'weekdayDay'), summary?.label)}
      hitSlop={spacing.xs / 2}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'onPrimary' : 'textMuted'}
        maxFontSizeMultiplier={maxFontScale.control}
      >
        {capitalize(formatDate(date, 'weekday'))}
      </Text>
      <Text
        variant="subheading"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={maxFontScale.control}
      >
        {parseISO(date).getDate()}
      </Text>
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
    </Touchable>
  );
}

function PickerButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const label = t('pickDate');
  if (useIsLargeText()) {
    return (
      <IconButton plain icon="calendar-outline" color="primary" label={label} onPress={onPress} />
    );
  }
  return (
    <Touchable style={styles.pickerButton} onPress={onPress}>
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

interface DateStripProps {
  value: string;
  onChange: (date: string) => void;
  weekStart: string;
  minimum?: string;
  maximum?: string;
  availability?: AvailabilityDay[];
}

/** Seven days, buttons for the adjacent weeks, and the native picker for any other date. */
export function DateStrip({ value, weekStart, minimum, maximum, ...props }: DateStripProps) {
  const { DatePicker } = useServices();
  const picker = useSheet();
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(weekStart, index));
  const isInRange = (date: string) => date >= (minimum ?? date) && date <= (maximum ?? date);

  function selectDate(date: string) {
    playSelectionHaptic();
    picker.onClose();
    if (isInRange(date)) props.onChange(date);
  }

  function getWeekButtonProps(direction: -1 | 1) {
    const date = shiftDate(weekStart, direction * DAYS_PER_WEEK);
    return { plain: true, disabled: !isInRange(date), onPress: () => selectDate(date) };
  }

  return (
    <Column gap="none">
      <Row gap="none">
        <Text variant="subheading" role="heading" fill>
          {capitalize(formatDate(value, 'month'))}
        </Text>
        <IconButton icon="chevron-back" label={t('previousWeek')} {...getWeekButtonProps(-1)} />
        <IconButton icon="chevron-forward" label={t('nextWeek')} {...getWeekButtonProps(1)} />
        <PickerButton onPress={picker.open} />
      </Row>
      <Row gap="xs">
        {dates.map((date) => (
          <DayTile
            key={date}
            date={date}
            availability={props.availability?.find((day) => day.date === date)}
            isSelected={date === value}
            disabled={!isInRange(date)}
            onPress={() => selectDate(date)}
          />
        ))}
      </Row>
      {picker.isOpen && (
        <DatePicker
          title={t('pickDate')}
          mode="date"
          value={parseISO(value)}
          minimumDate={minimum ? parseISO(minimum) : undefined}
          maximumDate={maximum ? parseISO(maximum) : undefined}
          onPick={(picked) => selectDate(formatApiDate(picked))}
          onClose={picker.onClose}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  pickerButton: { minHeight: sizes.touchTarget, paddingLeft: spacing.xs, justifyContent: 'center' },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedDay: { backgroundColor: colors.primary, borderColor: colors.primary },
  dot: { width: 6, height: 6, marginTop: 2, borderRadius: radius.pill },
}));
