import { type CompanyDashboard, useGetCompanyDashboard } from '@varanda/api';
import { Button, ChipGroup, EmptyState, IconButton, Row, SearchField } from '@varanda/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { NO_SEARCH_RESULTS, VirtualList } from '@/components/PagedList';
import { getVisibleData, QueryBoundary, StaleDataWarning } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/Screen';
import { refetchProfile } from '@/data/queryClient';
import { useSearch } from '@/data/useSearch';
import { MonthSummaryCard } from '@/features/overview/MonthSummaryCard';
import { tCommon } from '@/i18n/common';
import { joinParts } from '@/i18n/format';
import { useAccount } from '@/session/AccountProvider';
import { CompanyMenu } from './CompanyMenu';
import { CondoCard } from './CondoCard';
import { MoreButton } from './MoreButton';
import { t } from './messages';
import type { CompanyProps } from './requireCompany';
import { SORT_ORDERS, type SortOrder, searchCondos } from './sorting';

const SORT_OPTIONS = SORT_ORDERS.map((value) => ({ value, label: t(`sort_${value}`) }));

function NoCondos() {
  return (
    <EmptyState
      icon="business"
      title={t('noCondos')}
      text={t('noCondosText')}
      action={{ label: t('createCondo'), onPress: () => router.push('/company/new-condo') }}
    >
      <Button variant="plain" label={t('linkCondo')} onPress={() => router.push('/company/link')} />
    </EmptyState>
  );
}

function PortfolioSummary({ dashboard }: { dashboard: CompanyDashboard }) {
  const { feeDueCount, reportDueCount } = dashboard.totals;
  const footnote = joinParts(
    feeDueCount > 0 && t('feesDue', { count: feeDueCount }),
    reportDueCount > 0 && t('reportsDue', { count: reportDueCount }),
  );
  return (
    <>
      <MonthSummaryCard month={dashboard.month} figures={dashboard.totals} footnote={footnote} />
      <Row gap="sm" align="stretch" stack>
        <Button
          fill
          compact
          icon="receipt-outline"
          label={t('issueCharges')}
          onPress={() => router.push('/company/fees')}
        />
        <Button
          fill
          compact
          variant="secondary"
          icon="document-text-outline"
          label={t('publishReports')}
          onPress={() => router.push('/company/reports')}
        />
      </Row>
    </>
  );
}

export function DashboardScreen({ company }: CompanyProps) {
  const account = useAccount();
  const query = useGetCompanyDashboard(company.id);
  const [order, setOrder] = useState<SortOrder>('attention');
  const [isSearching, setIsSearching] = useState(false);
  const [search, onSearch] = useSearch();
  const dashboard = getVisibleData(query);
  const condos = dashboard?.condos ?? [];
  const currentCondo = condos.find(({ id }) => id === account.condo?.id) ?? condos[0];

  function toggleSearch() {
    setIsSearching(!isSearching);
    onSearch('');
  }

  // The dashboard is a sibling of the Feed tab, so there is no screen to dismiss.
  async function enterCondo(condoId: string) {
    if (!account.condos.some(({ id }) => id === condoId)) await refetchProfile();
    account.selectCondo(condoId);
    router.navigate('/feed');
  }

  return (
    <ScreenFrame
      isTab
      isWide
      eyebrow={{ label: company.name }}
      title={dashboard ? t('condoCount', { count: condos.length }) : t('company')}
      actions={
        <>
          {currentCondo && (
            <IconButton
              icon={isSearching ? 'close' : 'search'}
              label={tCommon(isSearching ? 'close' : 'search')}
              onPress={toggleSearch}
            />
          )}
          <CompanyMenu company={company} condoId={currentCondo?.id} />
          <MoreButton />
        </>
      }
    >
      <VirtualList
        layout="cards"
        items={searchCondos(condos, search, order)}
        getKey={({ id }) => id}
        renderItem={(condo) => <CondoCard condo={condo} onPress={() => enterCondo(condo.id)} />}
        header={
          dashboard &&
          currentCondo && (
            <>
              <StaleDataWarning error={query.error} />
              {isSearching ? (
                <SearchField label={t('findCondo')} autoFocus onChangeText={onSearch} />
              ) : (
                <PortfolioSummary dashboard={dashboard} />
              )}
              <ChipGroup options={SORT_OPTIONS} value={order} onChange={setOrder} />
            </>
          )
        }
        placeholder={
          <QueryBoundary query={query} skeleton="cards">
            {() => (currentCondo ? <EmptyState {...NO_SEARCH_RESULTS} /> : <NoCondos />)}
          </QueryBoundary>
        }
      />
    </ScreenFrame>
  );
}
