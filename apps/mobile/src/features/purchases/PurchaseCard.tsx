import type { GroupPurchaseLine } from '@varanda/api';
import { Card, Column, Row, radius, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { GoalProgress, PriceTag, ProductImage, StatusBadge } from './CampaignParts';

export function PurchaseCard({ purchase }: { purchase: GroupPurchaseLine }) {
  return (
    <Card onPress={() => router.push(`/purchases/${purchase.id}`)}>
      <Row stack>
        <ProductImage photo={purchase.photos[0]} style={styles.image} />
        <Column gap="xs" fill>
          <Text variant="subheading" numberOfLines={3}>
            {purchase.title}
          </Text>
          <PriceTag
            priceCents={purchase.priceCents}
            comparisonCents={purchase.shopPriceCents}
            variant="heading"
          />
          <Row>
            <StatusBadge campaign={purchase} />
          </Row>
        </Column>
      </Row>
      <GoalProgress campaign={purchase} ownQty={purchase.myQty} />
    </Card>
  );
}

const styles = StyleSheet.create({ image: { width: 84, height: 84, borderRadius: radius.input } });
