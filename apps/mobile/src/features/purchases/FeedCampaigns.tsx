import { type GroupPurchaseLine, useListGroupPurchases } from '@varanda/api';
import {
  Card,
  Column,
  ProgressBar,
  Row,
  radius,
  Section,
  sizes,
  spacing,
  Text,
  useIsLargeText,
} from '@varanda/ui';
import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatNumber, joinParts } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { PriceTag, ProductImage } from './CampaignParts';
import { getStatusBadge } from './campaign';
import { useLiveCampaigns, useNow } from './hooks';
import { t } from './messages';

const MAX_CAMPAIGN_COUNT = 6;

function CampaignTile({ purchase }: { purchase: GroupPurchaseLine }) {
  const { committedQty, minQty } = purchase;
  const isConfirmed = committedQty >= minQty;
  const isLargeText = useIsLargeText();
  const lineLimit = isLargeText ? undefined : 1;
  const timeLeft = getStatusBadge(purchase, useNow()).label;
  return (
    <Card onPress={() => router.push(`/purchases/${purchase.id}`)}>
      <Row>
        {!isLargeText && <ProductImage photo={purchase.photos[0]} style={styles.image} />}
        <Column gap="xs" fill>
          <Text variant="label" numberOfLines={lineLimit}>
            {purchase.title}
          </Text>
          <PriceTag
            priceCents={purchase.priceCents}
            comparisonCents={purchase.shopPriceCents}
            variant="subheading"
          />
          <ProgressBar ratio={committedQty / minQty} color={isConfirmed ? 'success' : 'primary'} />
          <Text variant="caption" color="textMuted" numberOfLines={lineLimit}>
            {joinParts(
              timeLeft,
              !isConfirmed && `${formatNumber(committedQty)}/${formatNumber(minQty)}`,
            )}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

/** Call this above the list, so that the list measures the strip's row again when data arrives. */
export function useFeedCampaigns(): GroupPurchaseLine[] {
  const query = useListGroupPurchases(useCondo().id, { filter: 'open', limit: MAX_CAMPAIGN_COUNT });
  useLiveCampaigns();
  return query.data?.items ?? [];
}

/** The open campaigns as a horizontal strip. Renders nothing if `purchases` is empty. */
export function FeedCampaigns({ purchases }: { purchases: GroupPurchaseLine[] }) {
  const [first, ...others] = purchases;
  if (!first) return null;
  return (
    <Section
      title={t('buyTogether')}
      action={{ label: t('seeAll'), onPress: () => router.push('/purchases') }}
    >
      {others.length === 0 ? (
        <CampaignTile purchase={first} />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {purchases.map((purchase) => (
            <View key={purchase.id} style={styles.tile}>
              <CampaignTile purchase={purchase} />
            </View>
          ))}
        </ScrollView>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  image: { width: 76, height: 76, borderRadius: radius.input },
  tile: { width: 296 },
  strip: { marginHorizontal: -sizes.screenMargin },
  stripContent: { gap: spacing.md, paddingHorizontal: sizes.screenMargin },
});
