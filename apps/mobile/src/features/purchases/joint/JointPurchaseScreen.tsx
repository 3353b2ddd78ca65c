import { useAddJointCompanyCondos, useGetJointPurchase } from '@varanda/api';
import {
  Amount,
  Avatar,
  Card,
  Column,
  ListGroup,
  ListRow,
  Row,
  Section,
  Stat,
  Text,
} from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { getShareLink } from '@/data/http';
import { formatMoney } from '@/i18n/format';
import { useServices } from '@/platform/services';
import { useCondo } from '@/session/AccountProvider';
import { AboutCard, OutcomeCallout } from '../CampaignSummary';
import { formatQuantity, isAccepting } from '../campaign';
import { useLiveCampaigns, useNow } from '../hooks';
import { TierCard } from '../TierCard';
import { JointCommitAction, JointDeliveryAction, JointMenu, type JointProps } from './JointActions';
import { JointHeading } from './JointPurchasesScreen';
import { tJoint } from './messages';

function SavingCard({ purchase }: JointProps) {
  const { priceCents, previousPriceCents, deliveredQty, status } = purchase;
  if (!purchase.qty || !previousPriceCents || status === 'failed' || status === 'cancelled') {
    return null;
  }
  const qty = deliveredQty ?? purchase.qty;
  return (
    <Card variant="savings">
      <Column gap="none">
        <Text variant="caption" color="onSummaryMuted">
          {tJoint(deliveredQty === null ? 'expectedSaving' : 'saving')}
        </Text>
        <Amount value={formatMoney(qty * (previousPriceCents - priceCents))} color="onSummary" />
      </Column>
      <Row>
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

function Invitation({ purchase, code }: JointProps & { code: string }) {
  const { files } = useServices();
  const condoId = useCondo().id;
  const add = useAddJointCompanyCondos();
  const link = getShareLink(`/joint-purchases?code=${code}`);
  const message = tJoint('inviteMessage', { title: purchase.title, code, link });
  return (
    <>
      <ListGroup>
        <ListRow
          icon="share-social"
          title={tJoint('invite')}
          value={code}
          onPress={() => files.shareText(message)}
        />
      </ListGroup>
      {purchase.addableCondoCount > 0 && (
        <SubmitButton
          variant="soft"
          label={tJoint('addCompanyCondos', { count: purchase.addableCondoCount })}
          mutation={add}
          onPress={() => add.mutate({ condoId, purchaseId: purchase.id })}
        />
      )}
    </>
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
      <Section title={tJoint('condos')}>
        <ListGroup>
          {purchase.condos.map(({ name, qty }, index) => (
            <ListRow
              // biome-ignore lint/suspicious/noArrayIndexKey: other condos' ids are not disclosed.
              key={index}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={qty ? formatQuantity(qty, purchase.unitLabel) : tJoint('undecided')}
            />
          ))}
        </ListGroup>
        {isOpen && purchase.inviteCode && (
          <Invitation purchase={purchase} code={purchase.inviteCode} />
        )}
      </Section>
      <AboutCard campaign={purchase} extraRows={[]} />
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
