import { useGetFrontDeskSummary, useListPackagesInfinite } from '@varanda/api';
import { Button, Card, Column, Row, SearchField, SegmentedControl, Stat, Text } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { NO_SEARCH_RESULTS, PagedList } from '@/components/PagedList';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { useSearch } from '@/data/useSearch';
import { formatNumber } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';
import { PackageRow } from './PackageRow';

type Segment = 'waiting' | 'history' | 'mine';

function FrontDeskCard() {
  const query = useGetFrontDeskSummary(useCondo().id);
  return (
    <QueryBoundary query={query} skeleton="summary">
      {({ waitingCount, lateCount, collectedTodayCount }) => (
        <Card variant="summary">
          <Column gap="none">
            <Text variant="caption" color="onSummaryMuted">
              {t('atFrontDesk')}
            </Text>
            <Text variant="amount" color="onSummary" numberOfLines={1} adjustsFontSizeToFit>
              {t('waitingCount', { count: waitingCount })}
            </Text>
          </Column>
          <Row stack>
            <Stat color="onSummary" label={t('late')} value={formatNumber(lateCount)} />
            <Stat
              color="onSummary"
              label={t('collectedToday')}
              value={formatNumber(collectedTodayCount)}
            />
          </Row>
        </Card>
      )}
    </QueryBoundary>
  );
}

function FrontDeskActions() {
  return (
    <Row stack>
      <Button
        fill
        variant="secondary"
        icon="qr-code"
        label={t('scan')}
        onPress={() => router.push('/packages/pickup')}
      />
      <Button
        fill
        icon="add"
        label={t('logPackage')}
        onPress={() => router.push('/packages/new')}
      />
    </Row>
  );
}

export function PackagesScreen() {
  const { id, isFrontDesk, units } = useCondo();
  const parameters = useLocalSearchParams<{ segment?: string }>();
  const segments: Segment[] = ['waiting', 'history'];
  if (isFrontDesk && units.length > 0) segments.push('mine');
  const segment = segments.find((value) => value === parameters.segment) ?? 'waiting';
  const [search, onSearch] = useSearch();
  const isCollected = segment === 'history';
  const mine = segment === 'mine';
  const query = useListPackagesInfinite(id, { isCollected, mine, search }, PAGED);
  const emptyTexts = isCollected
    ? { title: t('noHistory') }
    : {
        title: t('noneWaiting'),
        text: t(isFrontDesk && !mine ? 'deskEmptyText' : 'noneWaitingText'),
      };
  return (
    <ScreenFrame
      title={t('packages')}
      isWide={isFrontDesk}
      footer={isFrontDesk && <FrontDeskActions />}
    >
      <PagedList
        query={query}
        header={
          <>
            {isFrontDesk && !query.isLoadingError && <FrontDeskCard />}
            <SegmentedControl
              options={segments.map((value) => ({ value, label: t(value) }))}
              value={segment}
              onChange={(value) => router.setParams({ segment: value })}
            />
            {isFrontDesk && <SearchField label={t('search')} onChangeText={onSearch} />}
          </>
        }
        renderItem={(item) => (
          <PackageRow item={item} showsUnit={isFrontDesk || units.length > 1} />
        )}
        empty={search ? NO_SEARCH_RESULTS : { icon: 'cube', tone: 'warning', ...emptyTexts }}
      />
    </ScreenFrame>
  );
}
