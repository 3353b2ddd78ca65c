import { Callout, Card, Column, Text } from '@varanda/ui';
import { isPast } from 'date-fns';
import { formatDate } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';
import { getFreeCancellationDeadline } from './schedule';

interface RulesCardProps {
  rules: string;
  feeCents: number;
  /** The start of the chosen slot, which dates the cancellation policy. */
  start?: string;
  /** A pending booking has no charge yet. */
  isPending?: boolean;
}

function CancellationPolicy({ feeCents, start, isPending }: RulesCardProps) {
  const { timeZone, isManager } = useCondo();
  if (feeCents === 0 || isManager) return <Callout icon="time" text={t('cancelAnyTime')} />;
  if (isPending) return <Callout icon="time" text={t('cancelWhilePending')} />;
  if (!start) return <Callout icon="time" text={t('cancelDayBefore')} />;
  const deadline = getFreeCancellationDeadline(start);
  if (isPast(deadline)) return <Callout tone="warning" text={t('cancelKeepsFee')} />;
  const time = formatDate(deadline, 'dayTime', timeZone);
  return <Callout icon="time" text={t('cancelFreeUntil', { time })} />;
}

export function RulesCard(props: RulesCardProps) {
  if (!props.rules) return <CancellationPolicy {...props} />;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="label">{t('rules')}</Text>
        <Text color="textMuted">{props.rules}</Text>
      </Column>
      <CancellationPolicy {...props} />
    </Card>
  );
}
