import {
  type RequestCounts,
  type RequestStatus,
  useGetRequestCounts,
  useListRequestsInfinite,
} from '@varanda/api';
import { ChipGroup, FloatingButton, type Option } from '@varanda/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { PagedList } from '@/components/PagedList';
import { TabFrame } from '@/components/TabScreen';
import { PAGED } from '@/data/queryClient';
import { tCommon } from '@/i18n/common';
import { formatNumber, joinParts } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { tTabs } from '@/session/HomeTabs';
import { t } from './messages';
import { RequestCard } from './RequestCard';

type Filter = RequestStatus | 'mine' | undefined;

const openNewRequest = () => router.push('/requests/new');

function buildFilters(counts?: RequestCounts): Option<Filter>[] {
  const buildOption = (value: RequestStatus, count = 0) => ({
    value,
    label: joinParts(t(`filter_${value}`), count > 0 && formatNumber(count)),
  });
  return [
    { value: undefined, label: tCommon('all') },
    { value: 'mine', label: t('mine') },
    buildOption('open', counts?.openCount),
    buildOption('in_progress', counts?.inProgressCount),
    buildOption('resolved', counts?.resolvedCount),
    buildOption('closed'),
  ];
}

export function RequestsScreen() {
  const { id } = useCondo();
  const [filter, setFilter] = useState<Filter>();
  const counts = useGetRequestCounts(id).data;
  const query = useListRequestsInfinite(
    id,
    filter === 'mine' ? { mine: true } : { status: filter },
    PAGED,
  );
  return (
    <TabFrame
      title={tTabs('requests')}
      floatingButton={
        <FloatingButton icon="add" label={t('newRequest')} onPress={openNewRequest} />
      }
    >
      <PagedList
        query={query}
        layout="cards"
        header={<ChipGroup options={buildFilters(counts)} value={filter} onChange={setFilter} />}
        renderItem={(request) => <RequestCard request={request} />}
        empty={{
          icon: 'construct',
          title: t('noRequests'),
          text: t('noRequestsText'),
          action: { label: t('newRequest'), onPress: openNewRequest },
        }}
      />
    </TabFrame>
  );
}
