import { useGetOwnProvider } from '@varanda/api';
import { Card, Row, Stat, Text } from '@varanda/ui';
import { ScreenFrame } from '@/components/Screen';
import { InboxButton } from '@/features/notifications/InboxButton';
import { formatNumber } from '@/i18n/format';
import { useAccount } from '@/session/AccountProvider';
import { tQuote } from './messages';
import { QuoteList } from './QuoteList';

function WorkSummary() {
  const own = useGetOwnProvider().data;
  if (!own) return null;
  return (
    <Card variant="summary">
      <Row gap="sm" align="baseline">
        <Text variant="amount" color="onSummary" numeric>
          {formatNumber(own.requestedCount)}
        </Text>
        <Text color="onSummaryMuted">{tQuote('toAnswer', { count: own.requestedCount })}</Text>
      </Row>
      <Row stack>
        <Stat color="onSummary" label={tQuote('toDo')} value={formatNumber(own.acceptedCount)} />
        <Stat color="onSummary" label={tQuote('done')} value={formatNumber(own.completedCount)} />
        <Stat
          color="onSummary"
          label={tQuote('rating')}
          value={own.profile?.ratingCount ? formatNumber(own.profile.ratingAvg, 1, 1) : '–'}
        />
      </Row>
    </Card>
  );
}

export function ProviderQuotesTab() {
  const eyebrow = { label: useAccount().profile.name };
  return (
    <ScreenFrame title={tQuote('quotes')} isTab eyebrow={eyebrow} actions={<InboxButton />}>
      <QuoteList party="provider" header={<WorkSummary />} emptyText={tQuote('noQuotesProvider')} />
    </ScreenFrame>
  );
}
