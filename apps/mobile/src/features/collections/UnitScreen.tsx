import {
  type UnitAccount,
  useGetUnitAccount,
  useListChargesInfinite,
  useRemindUnit,
} from '@varanda/api';
import {
  Amount,
  Button,
  Card,
  Column,
  ListGroup,
  ListRow,
  Row,
  Section,
  Stat,
  Text,
} from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { PagedList } from '@/components/PagedList';
import { PersonAvatar } from '@/components/PersonAvatar';
import { QueryScreen } from '@/components/QueryScreen';
import { ScreenFrame } from '@/components/Screen';
import { showSuccessToast } from '@/components/toast';
import { useIsOnline } from '@/data/connectivity';
import { PAGED } from '@/data/queryClient';
import { ChargeRow } from '@/features/billing/ChargeRow';
import { tCommon } from '@/i18n/common';
import { formatMoney, formatPercent, joinParts } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';
import { UnitMenu } from './UnitMenu';

function BalanceCard({ unit }: { unit: UnitAccount }) {
  return (
    <Card variant="summary">
      <Column gap="none">
        <Text variant="caption" color="onSummaryMuted">
          {t('overdue')}
        </Text>
        <Amount value={formatMoney(unit.overdueCents)} color="onSummary" />
      </Column>
      <Row gap="xs" align="flex-end" stack>
        <Stat color="onSummary" label={t('lateFee')} value={formatMoney(unit.lateFeeCents)} />
        <Stat color="onSummary" label={t('open')} value={formatMoney(unit.openCents)} />
        <Stat
          color="onSummary"
          label={t('fraction')}
          value={formatPercent(Number(unit.fraction), 4)}
        />
      </Row>
    </Card>
  );
}

function FollowUpButtons({ unit }: { unit: UnitAccount }) {
  const isOnline = useIsOnline();
  const remind = useRemindUnit({ mutation: { onSuccess: () => showSuccessToast(t('reminded')) } });
  return (
    <Row stack>
      <Button
        fill
        variant="secondary"
        icon="notifications-outline"
        label={t('remind')}
        isBusy={remind.isPending}
        disabled={!isOnline}
        onPress={() => remind.mutate({ unitId: unit.id })}
      />
      {unit.negotiableCents > 0 && (
        <Button
          fill
          icon="calendar-outline"
          label={t('agreement')}
          onPress={() => router.push(`/units/agreement?unitId=${unit.id}`)}
        />
      )}
    </Row>
  );
}

function UnitStatement({ unit }: { unit: UnitAccount }) {
  const { id: condoId, isManager } = useCondo();
  const charges = useListChargesInfinite(condoId, { unitId: unit.id }, PAGED);
  return (
    <ScreenFrame
      title={t('unitTitle', { label: unit.label })}
      actions={<UnitMenu unit={unit} />}
      footer={isManager && unit.overdueCents > 0 && <FollowUpButtons unit={unit} />}
    >
      <PagedList
        query={charges}
        header={
          <>
            <BalanceCard unit={unit} />
            {unit.occupants.length > 0 && (
              <Section title={t('occupants')}>
                <ListGroup>
                  {unit.occupants.map(({ membershipId, person, occupancy, email }) => (
                    <ListRow
                      key={membershipId}
                      leading={<PersonAvatar person={person} />}
                      title={person.name}
                      subtitle={joinParts(occupancy && tCommon(`occupancy_${occupancy}`), email)}
                    />
                  ))}
                </ListGroup>
              </Section>
            )}
            <Section title={t('statement')} />
          </>
        }
        renderItem={(charge) => <ChargeRow charge={charge} />}
        empty={{ icon: 'receipt', title: t('noCharges') }}
      />
    </ScreenFrame>
  );
}

export function UnitScreen() {
  const query = useGetUnitAccount(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={tCommon('unit')} query={query} skeleton="summary">
      {(unit) => <UnitStatement unit={unit} />}
    </QueryScreen>
  );
}
