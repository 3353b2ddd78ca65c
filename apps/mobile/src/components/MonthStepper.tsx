import { createStyles, IconButton, Row, radius, sizes, Text } from '@varanda/ui';
import { addMonths, parseISO } from 'date-fns';
import { capitalize, formatApiMonth, formatDate } from '@/i18n/format';
import { defineMessages } from '@/i18n/messages';

const t = defineMessages({
  previous: ['Previous month', 'Mês anterior'],
  next: ['Next month', 'Próximo mês'],
});

export function shiftMonth(month: string, monthCount: number): string {
  return formatApiMonth(addMonths(parseISO(month), monthCount));
}

interface MonthStepperProps {
  /** An API month, such as "2027-02". */
  value: string;
  onChange: (month: string) => void;
  maxMonth?: string;
}

export function MonthStepper({ value, onChange, maxMonth }: MonthStepperProps) {
  return (
    <Row gap="none" style={useStyles().stepper}>
      <IconButton
        plain
        color="text"
        icon="chevron-back"
        label={t('previous')}
        onPress={() => onChange(shiftMonth(value, -1))}
      />
      <Text aria-live="polite" variant="subheading" align="center" fill>
        {capitalize(formatDate(value, 'monthYear'))}
      </Text>
      <IconButton
        plain
        color="text"
        icon="chevron-forward"
        label={t('next')}
        disabled={maxMonth !== undefined && value >= maxMonth}
        onPress={() => onChange(shiftMonth(value, 1))}
      />
    </Row>
  );
}

// One box, so that its left arrow is not mistaken for the header's back button above it.
const useStyles = createStyles((colors) => ({
  stepper: {
    minHeight: sizes.button,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
