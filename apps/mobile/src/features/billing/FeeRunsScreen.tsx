import { type FeeRunSummary, useListFeeRunsInfinite } from '@varanda/api';
import { Badge, Button, Card, Column, ProgressBar, Row, Stat, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { BillingMenu } from '@/features/collections/BillingMenu';
import { formatApiDate, formatDay, formatRoundMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { getFeeTitle } from './chargeDisplay';
import { t } from './messages';

function FeeRunCard({ run }: { run: FeeRunSummary }) {
  const paidLabel = t('paidOfCount', { paid: run.collectedCount, total: run.chargeCount });
  const isPastDue = run.dueDate < formatApiDate(new Date(), useCondo().timeZone);
  return (
    <Card onPress={() => router.push(`/fees/${run.id}`)}>
      <Row stack>
        <Column gap="none" fill>
          <Text variant="subheading">{getFeeTitle(run.title, run.referenceMonth)}</Text>
          <Text variant="caption" color="textMuted">
            {t(isPastDue ? 'wasDueOn' : 'dueOn', { date: formatDay(run.dueDate) })}
          </Text>
        </Column>
        <Badge
          label={run.cancelledAt ? t('cancelled') : paidLabel}
          tone={run.collectedCount === run.chargeCount ? 'success' : 'neutral'}
        />
      </Row>
      {!run.cancelledAt && (
        <>
          <ProgressBar ratio={run.collectedCents / run.totalCents} color="success" />
          <Row stack>
            <Stat label={t('collected')} value={formatRoundMoney(run.collectedCents)} />
            <Stat label={t('open')} value={formatRoundMoney(run.openCents)} />
            <Stat
              label={t('overdue')}
              value={formatRoundMoney(run.overdueCents)}
              color={run.overdueCents ? 'danger' : 'text'}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

export function FeeRunsScreen() {
  const query = useListFeeRunsInfinite(useCondo().id, undefined, PAGED);
  return (
    <ScreenFrame
      title={t('fees')}
      isWide
      actions={<BillingMenu />}
      footer={<Button label={t('issueFee')} icon="add" onPress={() => router.push('/fees/new')} />}
    >
      <PagedList
        query={query}
        layout="cards"
        renderItem={(run) => <FeeRunCard run={run} />}
        empty={{ icon: 'receipt', title: t('noFees'), text: t('noFeesText') }}
      />
    </ScreenFrame>
  );
}
