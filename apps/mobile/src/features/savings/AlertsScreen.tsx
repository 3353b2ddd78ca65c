import { useListSpendingAlertsInfinite } from '@varanda/api';
import { SegmentedControl } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { useCondo } from '@/session/AccountProvider';
import { AlertCard } from './AlertCard';
import { tAlert } from './alertText';

const VIEWS = [
  { value: true, label: tAlert('open') },
  { value: false, label: tAlert('handled') },
];

export function AlertsScreen() {
  const [isOpen, setIsOpen] = useState(useLocalSearchParams().view !== 'handled');
  const query = useListSpendingAlertsInfinite(useCondo().id, { isOpen }, PAGED);
  return (
    <ScreenFrame title={tAlert('alerts')}>
      <PagedList
        query={query}
        layout="cards"
        header={<SegmentedControl options={VIEWS} value={isOpen} onChange={setIsOpen} />}
        renderItem={(alert) => <AlertCard alert={alert} />}
        empty={{
          icon: 'shield-checkmark',
          tone: 'success',
          title: tAlert('noAlerts'),
          text: tAlert('noAlertsText'),
        }}
      />
    </ScreenFrame>
  );
}
