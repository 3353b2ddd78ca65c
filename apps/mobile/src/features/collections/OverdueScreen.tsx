import {
  type AgeBand,
  type OverdueSummary,
  useGetOverdueSummary,
  useListOverdueUnitsInfinite,
} from '@varanda/api';
import {
  Amount,
  Badge,
  Card,
  Column,
  DetailRow,
  ListRow,
  ProgressBar,
  SearchField,
  Text,
} from '@varanda/ui';
import { router } from 'expo-router';
import { NO_SEARCH_RESULTS, PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { useSearch } from '@/data/useSearch';
import { tCommon } from '@/i18n/common';
import { formatDay, formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { BillingMenu } from './BillingMenu';
import { t } from './messages';

const SEVERE_DELAY_DAYS = 60;

function describeBand({ minDays, maxDays }: AgeBand): string {
  return maxDays ? t('band', { min: minDays, max: maxDays }) : t('lastBand', { days: minDays - 1 });
}

function AgingCard({ summary }: { summary: OverdueSummary }) {
  return (
    <Card>
      <Column gap="none">
        <Text variant="caption" color="textMuted">
          {t('overdueIn', { count: summary.unitCount })}
        </Text>
        <Amount value={formatMoney(summary.totalCents)} />
      </Column>
      {summary.bands.map((band) => (
        <Column key={band.minDays} gap="xs">
          <DetailRow label={describeBand(band)} value={formatMoney(band.amountCents)} />
          <ProgressBar
            ratio={band.amountCents / summary.totalCents}
            color={band.minDays > SEVERE_DELAY_DAYS ? 'chart4' : 'chart3'}
          />
        </Column>
      ))}
    </Card>
  );
}

export function OverdueScreen() {
  const condoId = useCondo().id;
  const [search, onSearch] = useSearch();
  const summary = useGetOverdueSummary(condoId).data;
  const units = useListOverdueUnitsInfinite(condoId, { search }, PAGED);
  return (
    <ScreenFrame title={t('overdueTitle')} isWide actions={<BillingMenu />}>
      <PagedList
        query={units}
        header={
          summary &&
          summary.unitCount > 0 && (
            <>
              <AgingCard summary={summary} />
              <SearchField label={tCommon('findUnit')} onChangeText={onSearch} />
            </>
          )
        }
        renderItem={(unit) => (
          <ListRow
            icon="home"
            tone="neutral"
            title={unit.label}
            subtitle={t('chargeCount', { count: unit.chargeCount })}
            value={formatMoney(unit.overdueCents)}
            trailing={
              <Badge
                tone={unit.dayCount > SEVERE_DELAY_DAYS ? 'danger' : 'warning'}
                label={t('daysLate', { count: unit.dayCount })}
              />
            }
            onPress={() => router.push(`/units/${unit.id}`)}
          >
            {unit.remindedOn && (
              <Text variant="caption" color="textMuted">
                {t('remindedOn', { date: formatDay(unit.remindedOn) })}
              </Text>
            )}
          </ListRow>
        )}
        empty={
          search
            ? NO_SEARCH_RESULTS
            : {
                icon: 'checkmark-circle',
                tone: 'success',
                title: t('noOverdue'),
                text: t('noOverdueText'),
                action: { label: t('importDebts'), onPress: () => router.push('/debt-import') },
              }
        }
      />
    </ScreenFrame>
  );
}
