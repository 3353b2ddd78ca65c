import { type ContractLine, useEndContract, useGetContract } from '@varanda/api';
import {
  Amount,
  Button,
  Callout,
  Card,
  Column,
  DetailRow,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Text,
} from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { ActionMenu, ConfirmSheet, useSheet } from '@/components/sheets';
import { getCategoryTile } from '@/features/spending/categories';
import { t as tSpending } from '@/features/spending/messages';
import { openExpenses } from '@/features/spending/navigation';
import { ShareRow } from '@/features/spending/share';
import { formatDate, formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { BenchmarkCard, useBenchmark } from './Benchmark';
import { tContract } from './contractMessages';

function ContractContent({ contract }: { contract: ContractLine }) {
  const { id: contractId, title, supplier, category, monthlyCents, openTenderId } = contract;
  const { isManager } = useCondo();
  const benchmark = useBenchmark(category);
  const sheet = useSheet();
  const end = useEndContract({ mutation: { onSuccess: goBack } });
  const collectBids = () =>
    router.replace({
      pathname: '/bids/new',
      params: { contractId, title, category, monthlyCents },
    });
  const menu = (
    <ActionMenu
      title={title}
      actions={[
        {
          icon: 'create',
          label: tContract('editContract'),
          onPress: () => router.push(`/contracts/edit?id=${contractId}`),
        },
        {
          icon: 'stop-circle',
          label: tContract('endContract'),
          isDestructive: true,
          onPress: sheet.open,
        },
      ]}
    />
  );
  return (
    <Screen
      title={tContract('contract')}
      actions={isManager && menu}
      footer={
        openTenderId ? (
          <Button
            label={tContract('seeTender')}
            onPress={() => router.replace(`/bids/${openTenderId}`)}
          />
        ) : (
          isManager && <Button label={tContract('collectBids')} onPress={collectBids} />
        )
      }
    >
      <Card>
        <Row>
          <IconTile {...getCategoryTile(category)} size={48} />
          <Text variant="subheading" fill>
            {title}
          </Text>
        </Row>
        <Column gap="none">
          <Text variant="caption" color="textMuted">
            {tContract('monthlyAmount')}
          </Text>
          <Amount value={formatMoney(monthlyCents)} />
        </Column>
        <ShareRow cents={monthlyCents} isMonthly />
        <DetailRow label={tContract('renewalDate')} value={formatDate(contract.renewsOn)} />
      </Card>
      <ListGroup>
        <ListRow
          icon="storefront"
          tone="neutral"
          title={supplier}
          subtitle={tSpending('supplierExpenses')}
          onPress={() => openExpenses({ supplier })}
        />
      </ListGroup>
      {benchmark && <BenchmarkCard benchmark={benchmark} />}
      <Callout icon="notifications" text={tContract('reminderText')} />
      <ConfirmSheet
        {...sheet}
        isDestructive
        title={tContract('endContract')}
        text={tContract('endContractText')}
        confirmLabel={tContract('endContract')}
        mutation={end}
        onConfirm={() => end.mutate({ contractId })}
      />
    </Screen>
  );
}

export function ContractScreen() {
  const query = useGetContract(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={tContract('contract')} query={query} skeleton="summary">
      {(contract) => <ContractContent contract={contract} />}
    </QueryScreen>
  );
}
