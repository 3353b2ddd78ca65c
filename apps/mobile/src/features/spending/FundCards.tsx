import type { FundBalance } from '@varanda/api';
import { Amount, Card, Column, DetailRow, Divider, IconTile, Row, Stat, Text } from '@varanda/ui';
import { formatMoney, formatMoneyChange } from '@/i18n/format';
import { getFundLabel } from './categories';
import { t } from './messages';

export function BalanceCard({ funds }: { funds: FundBalance[] }) {
  const incomeCents = funds.reduce((sum, fund) => sum + fund.incomeCents, 0);
  const expenseCents = funds.reduce((sum, fund) => sum + fund.expenseCents, 0);
  return (
    <Card variant="summary">
      <Column gap="none">
        <Text variant="caption" color="onSummaryMuted">
          {t('monthBalance')}
        </Text>
        <Amount color="onSummary" value={formatMoneyChange(incomeCents - expenseCents)} />
      </Column>
      <Row stack>
        <Stat color="onSummary" label={t('income')} value={formatMoney(incomeCents)} />
        <Stat color="onSummary" label={t('expenses')} value={formatMoney(expenseCents)} />
      </Row>
    </Card>
  );
}

export function FundCards({ funds }: { funds: FundBalance[] }) {
  return funds.map(({ fund, openingCents, incomeCents, expenseCents, closingCents }) => (
    <Card key={fund}>
      <Row>
        <IconTile
          size={32}
          icon={fund === 'reserve' ? 'shield-checkmark' : 'wallet'}
          tone={fund === 'reserve' ? 'success' : 'info'}
        />
        <Text variant="subheading">{getFundLabel(fund)}</Text>
      </Row>
      <DetailRow label={t('opening')} value={formatMoney(openingCents)} />
      <DetailRow label={t('income')} value={formatMoneyChange(incomeCents)} color="success" />
      <DetailRow label={t('expenses')} value={formatMoney(-expenseCents)} />
      <Divider />
      <DetailRow label={t('closing')} value={formatMoney(closingCents)} />
    </Card>
  ));
}
