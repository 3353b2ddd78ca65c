import {
  type AlertDetail,
  type AlertResolution,
  useGetSpendingAlert,
  useResolveSpendingAlert,
} from '@varanda/api';
import {
  Badge,
  Button,
  Callout,
  Card,
  Divider,
  ListGroup,
  Row,
  Section,
  Stat,
  Text,
} from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { NoteSheet } from '@/components/NoteSheet';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { ActionMenu } from '@/components/sheets';
import { Byline } from '@/features/spending/Byline';
import { getCategoryLabel, getSeries } from '@/features/spending/categories';
import { TrendChart } from '@/features/spending/chart/TrendChart';
import { ExpenseRow } from '@/features/spending/ExpenseRow';
import { useShare } from '@/features/spending/share';
import { tCommon } from '@/i18n/common';
import { formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { AlertHeading } from './AlertCard';
import { formatAlertValue, tAlert } from './alertText';
import { BenchmarkCard, useBenchmark } from './Benchmark';
import { tContract } from './contractMessages';
import { t } from './messages';

/** The kinds that a new supplier can answer. For these `observed` is a monthly price. */
const BIDDABLE_KINDS = ['contract_renewal', 'price_creep'];

function AlertActions({ alert }: { alert: AlertDetail }) {
  const [status, setStatus] = useState<AlertResolution['status']>();
  const closeSheet = () => setStatus(undefined);
  const resolve = useResolveSpendingAlert({ mutation: { onSuccess: closeSheet } });
  const { id: alertId, category, contractId } = alert;
  const isBiddable = category !== null && BIDDABLE_KINDS.includes(alert.kind);
  const markActed = { label: tAlert('markActed'), onPress: () => setStatus('acted') };

  function collectBids() {
    const title = contractId || !category ? alert.subject : getCategoryLabel(category);
    const params = {
      alertId,
      title,
      category,
      monthlyCents: alert.observed,
      ...(contractId && { contractId }),
    };
    router.push({ pathname: '/bids/new', params });
  }

  return (
    <Row gap="sm">
      <Button
        fill
        {...(isBiddable ? { label: tContract('collectBids'), onPress: collectBids } : markActed)}
      />
      <ActionMenu
        title={tAlert('alert')}
        actions={[
          isBiddable && { icon: 'checkmark-circle', ...markActed },
          category && {
            icon: 'trending-down',
            label: t('startInitiative'),
            onPress: () =>
              router.push({ pathname: '/savings/measure', params: { alertId, category } }),
          },
          { icon: 'close-circle', label: tAlert('dismiss'), onPress: () => setStatus('dismissed') },
        ]}
      />
      <NoteSheet
        isOpen={status !== undefined}
        onClose={closeSheet}
        title={tAlert(status === 'dismissed' ? 'dismiss' : 'markActed')}
        noteLabel={t('publicNote')}
        confirmLabel={tCommon('save')}
        mutation={resolve}
        onConfirm={(note) => status && resolve.mutate({ alertId, data: { status, note } })}
      />
    </Row>
  );
}

function AlertContent({ alert }: { alert: AlertDetail }) {
  const { isManager } = useCondo();
  const share = useShare();
  const benchmark = useBenchmark(alert.category);
  const { status, resolver, tenderId } = alert;
  return (
    <Screen
      title={tAlert('alert')}
      footer={isManager && status === 'open' && <AlertActions alert={alert} />}
    >
      <Card>
        <AlertHeading alert={alert} />
        <Divider />
        <Row stack>
          <Stat label={tAlert('amountInvolved')} value={formatMoney(alert.costCents)} />
          {share && <Stat label={tAlert('perUnit')} value={share.formatPerUnit(alert.costCents)} />}
        </Row>
      </Card>
      {status !== 'open' && resolver && (
        <Card gap="sm">
          <Row>
            <Badge tone={status === 'acted' ? 'success' : 'neutral'} label={tAlert(status)} />
          </Row>
          <Text>{alert.note}</Text>
          <Byline person={resolver} />
          {tenderId && (
            <Button
              compact
              variant="soft"
              label={tContract('seeTender')}
              onPress={() => router.push(`/bids/${tenderId}`)}
            />
          )}
        </Card>
      )}
      {alert.history.length > 0 && (
        <Card>
          <TrendChart
            points={alert.history}
            color={getSeries(alert.category ?? 'other').color}
            formatValue={(value) => formatAlertValue(alert, value)}
            reference={alert.reference}
            referenceLabel={tAlert('usual')}
          />
        </Card>
      )}
      <Callout title={tAlert('ruleTitle')} text={tAlert(`${alert.kind}Rule`)} />
      {alert.expenses.length > 0 && (
        <Section title={tAlert('evidence')}>
          <ListGroup>
            {alert.expenses.map((expense) => (
              <ExpenseRow key={expense.id} expense={expense} />
            ))}
          </ListGroup>
        </Section>
      )}
      {benchmark && <BenchmarkCard benchmark={benchmark} />}
    </Screen>
  );
}

export function AlertScreen() {
  const query = useGetSpendingAlert(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={tAlert('alert')} query={query} skeleton="cards">
      {(alert) => <AlertContent alert={alert} />}
    </QueryScreen>
  );
}
