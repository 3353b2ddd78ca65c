import type { JointPurchaseLine } from '@varanda/api';
import { Badge, Column, IconTile, Row, Text } from '@varanda/ui';
import { getCategoryTile } from '@/features/spending/categories';
import { PriceTag, StatusBadge } from '../CampaignParts';
import { tJoint } from './messages';

export function JointHeading(props: { purchase: JointPurchaseLine; isLarge?: boolean }) {
  const { purchase, isLarge } = props;
  const { participantCount } = purchase;
  // The campaign stays `succeeded` until every condo has received its order.
  const status =
    purchase.status === 'succeeded' && purchase.deliveredQty !== null
      ? 'delivered'
      : purchase.status;
  return (
    <>
      <Row>
        {!isLarge && <IconTile {...getCategoryTile(purchase.category)} size={56} />}
        <Column gap="none" fill>
          <Text variant={isLarge ? 'heading' : 'subheading'}>{purchase.title}</Text>
          <PriceTag
            priceCents={purchase.priceCents}
            comparisonCents={purchase.previousPriceCents}
            variant={isLarge ? 'amount' : 'heading'}
          />
        </Column>
      </Row>
      <Row gap="xs" wrap>
        <StatusBadge campaign={{ ...purchase, status }} />
        {participantCount > 0 && (
          <Badge
            tone="info"
            icon="business"
            label={tJoint('condoCount', { count: participantCount })}
          />
        )}
      </Row>
    </>
  );
}
