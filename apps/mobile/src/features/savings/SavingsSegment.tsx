import {
  type InitiativeResult,
  type SavingsOverview,
  useGetCostComparison,
  useGetSavingsOverview,
} from '@varanda/api';
import {
  Amount,
  Badge,
  Callout,
  Card,
  IconButton,
  ListGroup,
  ListRow,
  Section,
  Text,
} from '@varanda/ui';
import { router } from 'expo-router';
import { MoneySentence } from '@/components/MoneySentence';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { getShareLink } from '@/data/http';
import { tJoint } from '@/features/purchases/joint/messages';
import { CATEGORY_ICONS } from '@/features/spending/categories';
import type { SegmentProps } from '@/features/spending/SpendingSegment';
import { useShare } from '@/features/spending/share';
import { tCommon } from '@/i18n/common';
import { formatDate, formatRoundMoney, joinParts } from '@/i18n/format';
import { useServices } from '@/platform/services';
import { useCondo } from '@/session/AccountProvider';
import { AlertCard } from './AlertCard';
import { BenchmarkCard } from './Benchmark';
import { tContract } from './contractMessages';
import { t } from './messages';

function SavedCard({
  overview: { savedCents, monthlyCents, monthCount },
}: {
  overview: SavingsOverview;
}) {
  const share = useShare();
  if (monthCount === 0) {
    return (
      <Card variant="savings" gap="xs">
        <Text variant="heading" color="onSummary">
          {t('nothingMeasured')}
        </Text>
        <Text color="onSummaryMuted">{t('nothingMeasuredText')}</Text>
      </Card>
    );
  }
  const effect = share?.hasUnit ? 'ownEffect' : 'averageEffect';
  return (
    <Card variant={savedCents < 0 ? 'summary' : 'savings'} gap="xs">
      <Text variant="caption" color="onSummaryMuted">
        {t('savedOver', { count: monthCount })}
      </Text>
      <Amount color="onSummary" value={formatRoundMoney(savedCents)} />
      {share && (
        <MoneySentence
          color="onSummary"
          text={t(savedCents < 0 ? 'negativeEffect' : effect, {
            amount: share.format(Math.abs(monthlyCents)),
          })}
        />
      )}
    </Card>
  );
}

function InitiativeRow({ initiative }: { initiative: InitiativeResult }) {
  const { months, savedCents, buildingCount, firstMonth } = initiative;
  const billCount = months.reduce((sum, month) => sum + month.billCount, 0);
  const isMeasured = months.length > 0;
  return (
    <ListRow
      icon={CATEGORY_ICONS[initiative.category]}
      tone={savedCents < 0 ? 'warning' : 'success'}
      title={initiative.title}
      subtitle={
        buildingCount
          ? joinParts(
              formatDate(firstMonth, 'shortMonthYear'),
              t('buildingCount', { count: buildingCount }),
            )
          : joinParts(
              t('since', { month: formatDate(firstMonth, 'shortMonthYear') }),
              isMeasured && t('billCount', { count: billCount }),
            )
      }
      value={isMeasured ? formatRoundMoney(savedCents / months.length) : undefined}
      trailing={
        isMeasured ? (
          <Text variant="caption" color="textMuted">
            {t(initiative.expenseId ? 'once' : 'aMonth')}
          </Text>
        ) : (
          <Badge label={t('awaitingBills')} />
        )
      }
      onPress={() => router.push(`/savings/initiatives/${initiative.id}`)}
    />
  );
}

function Overview({ overview }: { overview: SavingsOverview }) {
  const { alerts, openAlertCount, initiatives } = overview;
  const alertsAction =
    openAlertCount > 0
      ? {
          label: t('openCount', { count: openAlertCount }),
          onPress: () => router.push('/savings/alerts'),
        }
      : { label: t('pastAlerts'), onPress: () => router.push('/savings/alerts?view=handled') };
  return (
    <>
      <SavedCard overview={overview} />
      <Section title={t('worthALook')} action={alertsAction}>
        {alerts.length === 0 && <Callout tone="success" text={t('noAlerts')} />}
        {alerts.map((alert) => (
          <AlertCard key={alert.id} alert={alert} />
        ))}
      </Section>
      {initiatives.length > 0 && (
        <Section title={t('alreadySaving')}>
          <ListGroup>
            {initiatives.map((initiative) => (
              <InitiativeRow key={initiative.id} initiative={initiative} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

function ComparisonPreview() {
  const query = useGetCostComparison(useCondo().id);
  return (
    <Section
      title={t('comparison')}
      action={{ label: t('details'), onPress: () => router.push('/savings/comparison') }}
    >
      <QueryBoundary query={query} skeleton="cards">
        {({ status, benchmarks: [total] }) =>
          status === 'ready' ? (
            total && <BenchmarkCard benchmark={total} />
          ) : (
            <Callout icon="business" title={t(status)} text={t(`${status}Text`)} />
          )
        }
      </QueryBoundary>
    </Section>
  );
}

function ShareButton({ overview }: { overview: SavingsOverview }) {
  const { files } = useServices();
  const condo = useCondo();
  const text = t('shareText', {
    condo: condo.name,
    amount: formatRoundMoney(overview.savedCents),
    count: overview.monthCount,
    link: getShareLink(`/finance?segment=savings&condoId=${condo.id}`),
  });
  return (
    <IconButton
      icon="share-outline"
      label={tCommon('share')}
      onPress={() => files.shareText(text)}
    />
  );
}

export function SavingsSegment({ frame, header }: SegmentProps) {
  const condo = useCondo();
  const query = useGetSavingsOverview(condo.id);
  return (
    <Screen
      {...frame}
      actions={query.data && query.data.savedCents > 0 && <ShareButton overview={query.data} />}
    >
      {header}
      <QueryBoundary query={query} skeleton="summary">
        {(overview) => (
          <>
            <Overview overview={overview} />
            <ComparisonPreview />
          </>
        )}
      </QueryBoundary>
      <Section title={t('cutCosts')}>
        <ListGroup>
          <ListRow
            icon="bulb"
            tone="warning"
            title={t('ideas')}
            subtitle={t('ideasText')}
            onPress={() => router.push('/savings/ideas')}
          />
          <ListRow
            icon="podium"
            tone="info"
            title={tContract('tenders')}
            subtitle={tContract('tendersText')}
            onPress={() => router.push('/bids')}
          />
          <ListRow
            icon="document-text"
            tone="neutral"
            title={tContract('contracts')}
            subtitle={tContract('contractsText')}
            onPress={() => router.push('/contracts')}
          />
          <ListRow
            icon="business"
            title={tJoint('purchases')}
            subtitle={tJoint('empty')}
            onPress={() => router.push('/joint-purchases')}
          />
          {condo.isManager && (
            <ListRow
              icon="trending-down"
              tone="success"
              title={t('startInitiative')}
              subtitle={t('startInitiativeText')}
              onPress={() => router.push('/savings/measure')}
            />
          )}
        </ListGroup>
      </Section>
    </Screen>
  );
}
