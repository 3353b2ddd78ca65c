import { type ContractLine, useListContractsInfinite } from '@varanda/api';
import { Badge, Button, ListRow } from '@varanda/ui';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { router } from 'expo-router';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { getCategoryTile } from '@/features/spending/categories';
import { formatDate, formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { tContract } from './contractMessages';

const RENEWAL_NOTICE_DAYS = 60;

function ContractRow({ contract }: { contract: ContractLine }) {
  const daysLeft = differenceInCalendarDays(parseISO(contract.renewsOn), new Date());
  const isRenewing = daysLeft >= 0 && daysLeft <= RENEWAL_NOTICE_DAYS;
  return (
    <ListRow
      {...getCategoryTile(contract.category)}
      title={contract.title}
      subtitle={`${contract.supplier}\n${tContract('renewsOn', { day: formatDate(contract.renewsOn, 'shortMonthYear') })}`}
      value={formatMoney(contract.monthlyCents)}
      trailing={
        isRenewing && (
          <Badge tone="warning" icon="time" label={tContract('daysLeft', { count: daysLeft })} />
        )
      }
      onPress={() => router.push(`/contracts/${contract.id}`)}
    />
  );
}

export function ContractsScreen() {
  const condo = useCondo();
  const query = useListContractsInfinite(condo.id, {}, PAGED);
  return (
    <ScreenFrame
      title={tContract('contracts')}
      footer={
        condo.isManager && (
          <Button label={tContract('addContract')} onPress={() => router.push('/contracts/new')} />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={(contract) => <ContractRow contract={contract} />}
        empty={{
          icon: 'document-text',
          title: tContract('noContracts'),
          text: tContract('noContractsText'),
        }}
      />
    </ScreenFrame>
  );
}
