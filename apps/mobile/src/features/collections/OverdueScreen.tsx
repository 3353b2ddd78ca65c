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
import { formatDate, formatMoney, joinParts } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { BillingMenu } from './BillingMenu';
import { t } from './messages';

const SERIOUS_DAY_COUNT = 60;

function describeBand({ minDays, maxDays }: AgeBand): string {
  return maxDays ? t('band', { min: minDays, max: maxDays }) : t('lastBand', { days: minDays - 1 });
}

function AgeingCard({ summary }: { summary: OverdueSummary }) {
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
            color={band.minDays > SERIOUS_DAY_COUNT ? 'chart4' : 'chart3'}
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
              <AgeingCard summary={summary} />
              <SearchField label={tCommon('findUnit')} onChangeText={onSearch} />
            </>
          )
        }
        renderItem={(unit) => (
          <ListRow
            icon="home"
            tone="neutral"
            title={unit.label}
            subtitle={joinParts(
              t('chargeCount', { count: unit.chargeCount }),
              unit.remindedOn && t('remindedOn', { date: formatDate(unit.remindedOn, 'day') }),
            )}
            value={formatMoney(unit.overdueCents)}
            trailing={
              <Badge
                tone={unit.dayCount > SERIOUS_DAY_COUNT ? 'danger' : 'warning'}
                label={t('daysLate', { count: unit.dayCount })}
              />
            }
            onPress={() => router.push(`/units/${unit.id}`)}
          />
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
