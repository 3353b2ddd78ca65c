import type { CondoStatus } from '@varanda/api';
import { Avatar, Badge, type BadgeProps, Card, Column, Row, Stat, Text } from '@varanda/ui';
import { tCommon } from '@/i18n/common';
import { formatMoneyChange, formatNumber, formatRoundMoney, joinParts } from '@/i18n/format';
import { t } from './messages';

function listFlags({ isFeeDue, isReportDue, pendingMemberCount: count }: CondoStatus) {
  const flags: BadgeProps[] = [];
  if (isFeeDue) flags.push({ label: t('feeNotIssued'), tone: 'warning' });
  if (isReportDue) flags.push({ label: t('reportDue'), tone: 'info' });
  if (count > 0) flags.push({ label: t('membersWaiting', { count }), tone: 'success' });
  return flags;
}

export function CondoCard({ condo, onPress }: { condo: CondoStatus; onPress: () => void }) {
  const flags = listFlags(condo);
  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar name={condo.name} />
        <Column gap="none" fill>
          <Text variant="label">{condo.name}</Text>
          <Text variant="caption" color="textMuted">
            {joinParts(tCommon('unitCount', { count: condo.unitCount }), condo.city)}
          </Text>
        </Column>
      </Row>
      <Row gap="xs" align="flex-end" stack>
        <Stat label={t('openRequests')} value={formatNumber(condo.openRequestCount)} />
        <Stat label={t('overdue')} value={formatRoundMoney(condo.overdueCents)} />
        <Stat
          label={t('balance')}
          value={formatMoneyChange(condo.balanceCents, formatRoundMoney)}
          color={condo.balanceCents < 0 ? 'danger' : 'success'}
        />
      </Row>
      {flags.length > 0 && (
        <Row gap="sm" wrap>
          {flags.map((flag) => (
            <Badge key={flag.label} {...flag} />
          ))}
        </Row>
      )}
    </Card>
  );
}
