import { useGetJointPurchase } from '@varanda/api';
import { Amount, Card, Column, Row, Stat, Text } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { AboutCard, OutcomeCallout } from '../CampaignSummary';
import { formatQuantity, isAccepting } from '../campaign';
import { useLiveCampaigns, useNow } from '../hooks';
import { TierCard } from '../TierCard';
import { JointCommitAction, JointDeliveryAction, JointMenu, type JointProps } from './JointActions';
import { JointCondos } from './JointCondos';
import { JointHeading } from './JointHeading';
import { tJoint } from './messages';

function SavingCard({ purchase }: JointProps) {
  const { priceCents, previousPriceCents, deliveredQty, status } = purchase;
  if (!purchase.qty || !previousPriceCents || status === 'failed' || status === 'cancelled') {
    return null;
  }
  const qty = deliveredQty ?? purchase.qty;
  const savedCents = qty * (previousPriceCents - priceCents);
  return (
    <Card variant={savedCents < 0 ? 'summary' : 'savings'}>
      <Column gap="none">
        <Text variant="caption" color="onSummaryMuted">
          {tJoint(deliveredQty === null ? 'expectedSaving' : 'saving')}
        </Text>
        <Amount value={formatMoney(savedCents)} color="onSummary" />
      </Column>
      <Row stack>
        <Stat
          color="onSummary"
          label={tJoint(deliveredQty === null ? 'ourOrder' : 'deliveredQty')}
          value={formatQuantity(qty, purchase.unitLabel)}
        />
        <Stat color="onSummary" label={tJoint('cost')} value={formatMoney(qty * priceCents)} />
      </Row>
    </Card>
  );
}

function JointPurchase({ purchase }: JointProps) {
  const { isManager } = useCondo();
  const isOpen = isAccepting(purchase, useNow());
  const awaitsDelivery =
    purchase.status === 'succeeded' && purchase.qty > 0 && purchase.deliveredQty === null;
  const Action = isOpen ? JointCommitAction : awaitsDelivery && JointDeliveryAction;
  return (
    <Screen
      title={tJoint('purchase')}
      actions={isManager && purchase.isOrganizer && <JointMenu purchase={purchase} />}
      footer={isManager && Action && <Action purchase={purchase} />}
    >
      <JointHeading purchase={purchase} isLarge />
      <OutcomeCallout campaign={purchase} />
      <SavingCard purchase={purchase} />
      <TierCard campaign={purchase} />
      <JointCondos purchase={purchase} isOpen={isOpen} />
      <AboutCard campaign={purchase} />
    </Screen>
  );
}

export function JointPurchaseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetJointPurchase(useCondo().id, id, { query: { staleTime: 0 } });
  useLiveCampaigns();
  return (
    <QueryScreen title={tJoint('purchase')} query={query} skeleton="summary">
      {(purchase) => <JointPurchase purchase={purchase} />}
    </QueryScreen>
  );
}
