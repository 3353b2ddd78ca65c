import {
  type ChargeBalance,
  type ChargeStatus,
  useGetChargeBalance,
  useListChargesInfinite,
} from '@varanda/api';
import {
  Amount,
  Button,
  Callout,
  Card,
  ChipGroup,
  Column,
  ListGroup,
  ListRow,
  Text,
} from '@varanda/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { PagedList } from '@/components/PagedList';
import { PAGED } from '@/data/queryClient';
import { t as tCollections } from '@/features/collections/messages';
import { formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { ChargeRow } from './ChargeRow';
import { describeTiming, getFeeTitle, STATUS_FILTERS } from './chargeDisplay';
import { t } from './messages';

function BalanceCard({ balance }: { balance: ChargeBalance }) {
  const { nextCharge, unpaidCents, unpaidCount, overdueCents } = balance;
  if (!nextCharge) return <Callout tone="success" text={t('allPaid')} />;
  const title = getFeeTitle(nextCharge.description, nextCharge.referenceMonth);
  return (
    <Card variant="summary">
      <Column gap="none">
        <Text variant="caption" color="onSummaryMuted">
          {t('toPay', { count: unpaidCount })}
        </Text>
        <Amount value={formatMoney(unpaidCents)} color="onSummary" />
        {overdueCents > 0 && (
          <Text color="onSummary">{t('overduePart', { amount: formatMoney(overdueCents) })}</Text>
        )}
      </Column>
      <Column gap="none">
        <Text variant="label" color="onSummary">
          {unpaidCount > 1 ? t('firstCharge', { title }) : title}
        </Text>
        <Text variant="caption" color="onSummaryMuted">
          {describeTiming(nextCharge)}
        </Text>
      </Column>
      <Button
        label={
          overdueCents > 0
            ? t('payOverdue')
            : t('payNext', { amount: formatMoney(nextCharge.amountCents) })
        }
        onPress={() => router.push(`/charges/${nextCharge.id}`)}
      />
    </Card>
  );
}

/** The "My charges" segment of the Finance tab. `header` scrolls with it. */
export function MyCharges({ header }: { header: ReactNode }) {
  const condo = useCondo();
  const hasUnit = condo.units.length > 0;
  const [status, setStatus] = useState<ChargeStatus>();
  const balance = useGetChargeBalance(condo.id).data;
  const charges = useListChargesInfinite(condo.id, { mine: true, status }, PAGED);
  return (
    <PagedList
      query={charges}
      header={
        <>
          {header}
          {balance && hasUnit && <BalanceCard balance={balance} />}
          {(condo.isManager || hasUnit) && (
            <ListGroup>
              {condo.isManager && (
                <ListRow
                  icon="receipt"
                  title={t('fees')}
                  subtitle={t('feesText')}
                  onPress={() => router.push('/fees')}
                />
              )}
              {condo.isManager && (
                <ListRow
                  icon="alarm"
                  tone="warning"
                  title={tCollections('overdueTitle')}
                  subtitle={t('overdueText')}
                  onPress={() => router.push('/overdue')}
                />
              )}
              {condo.units.map(({ id, label }) => (
                <ListRow
                  key={id}
                  icon="document-text"
                  tone="info"
                  title={t('unitStatement', { unit: label })}
                  onPress={() => router.push(`/units/${id}`)}
                />
              ))}
            </ListGroup>
          )}
          {hasUnit && <ChipGroup options={STATUS_FILTERS} value={status} onChange={setStatus} />}
        </>
      }
      renderItem={(charge) => (
        <ChargeRow
          charge={charge}
          unitPlacement={condo.units.length > 1 ? 'subtitle' : undefined}
        />
      )}
      empty={{
        icon: 'receipt',
        title: t('noCharges'),
        text: t(hasUnit ? 'noChargesText' : 'noUnitText'),
      }}
    />
  );
}
