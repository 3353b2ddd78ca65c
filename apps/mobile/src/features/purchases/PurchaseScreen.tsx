import type { GroupPurchaseDetail } from '@varanda/api';
import {
  Badge,
  Button,
  Callout,
  Column,
  createStyles,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  radius,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
} from '@varanda/ui';
import { router } from 'expo-router';
import { View } from 'react-native';
import { PhotoViewer } from '@/components/files/PhotoViewer';
import { PersonAvatar } from '@/components/PersonAvatar';
import { Screen } from '@/components/Screen';
import { useSheet } from '@/components/sheets';
import { getShareLink } from '@/data/http';
import { tCommon } from '@/i18n/common';
import { formatMoney, joinParts } from '@/i18n/format';
import { useServices } from '@/platform/services';
import { useCondo } from '@/session/AccountProvider';
import { PriceTag, ProductImage, StatusBadge } from './CampaignParts';
import { AboutCard, OutcomeCallout } from './CampaignSummary';
import { CommitmentBar } from './CommitmentBar';
import { formatQuantity } from './campaign';
import { useLiveCampaigns } from './hooks';
import { t } from './messages';
import { OwnOrderCard, renderOrderActions } from './OwnOrder';
import { PurchaseMenu } from './PurchaseMenu';
import { PurchaseRoute } from './PurchaseRoute';
import { TierCard } from './TierCard';

interface PurchaseProps {
  purchase: GroupPurchaseDetail;
}

function Hero({ purchase }: PurchaseProps) {
  const styles = useStyles();
  const viewer = useSheet();
  const { photos } = purchase;
  const image = <ProductImage photo={photos[0]} isLarge style={styles.hero} />;
  return (
    <View>
      {photos.length === 0 ? (
        image
      ) : (
        <Touchable aria-label={t('photos')} onPress={viewer.open}>
          {image}
        </Touchable>
      )}
      <Row justify="space-between" style={styles.badges}>
        <StatusBadge campaign={purchase} />
        {photos.length > 1 && <Badge icon="images" label={String(photos.length)} />}
      </Row>
      {viewer.isOpen && <PhotoViewer photos={photos} initialIndex={0} onClose={viewer.onClose} />}
    </View>
  );
}

function Links({ purchase }: PurchaseProps) {
  const styles = useStyles();
  const { id, participantCount, questionCount, unansweredCount, orderTotals } = purchase;
  const isOpen = purchase.status === 'open';
  const isLargeText = useIsLargeText();
  const avatars = purchase.firstParticipants.map(({ person }) => (
    <View key={person.id} style={styles.avatar}>
      <PersonAvatar person={person} size={32} />
    </View>
  ));
  const paidSummary =
    orderTotals?.orderCount &&
    t('paidCount', { paid: orderTotals.paidCount, total: orderTotals.orderCount });
  return (
    <ListGroup>
      {orderTotals && (
        <ListRow
          icon="receipt"
          tone="success"
          title={t('manageOrders')}
          subtitle={paidSummary || null}
          onPress={() => router.push(`/purchases/${id}/orders`)}
        />
      )}
      {participantCount === 0 ? (
        <ListRow icon="people" title={t(isOpen ? 'nobodyJoined' : 'nobodyTookPart')} />
      ) : (
        <ListRow
          icon="people"
          leading={isLargeText ? undefined : <View style={styles.avatars}>{avatars}</View>}
          title={t(isOpen ? 'joined' : 'tookPart', { count: participantCount })}
          onPress={() => router.push(`/purchases/${id}/participants`)}
        />
      )}
      <ListRow
        icon="chatbubbles"
        tone="info"
        title={t('questions')}
        subtitle={joinParts(
          questionCount ? t('questionCount', { count: questionCount }) : t('noQuestions'),
          unansweredCount > 0 && t('unanswered', { count: unansweredCount }),
        )}
        onPress={() => router.push(`/purchases/${id}/questions`)}
      />
    </ListGroup>
  );
}

function renderManagerAction({ id, status }: GroupPurchaseDetail) {
  if (status === 'succeeded') {
    const openDelivery = () => router.push(`/purchases/${id}/delivery`);
    return <Button icon="cube" label={t('recordDelivery')} onPress={openDelivery} />;
  }
  const openCopy = () => router.push(`/purchases/new?templateId=${id}`);
  return <Button variant="soft" icon="repeat" label={t('runAgain')} onPress={openCopy} />;
}

function Purchase({ purchase }: PurchaseProps) {
  const { isManager } = useCondo();
  const { files } = useServices();
  const { title, priceCents, myQty, myOrder } = purchase;
  const isOpen = purchase.status === 'open';

  function sharePurchase() {
    const link = getShareLink(`/purchases/${purchase.id}?condoId=${purchase.condoId}`);
    void files.shareText(t('shareText', { title, price: formatMoney(priceCents), link }));
  }

  return (
    <Screen
      title={t('purchase')}
      actions={
        <>
          <IconButton icon="share-outline" label={tCommon('share')} onPress={sharePurchase} />
          {isManager && <PurchaseMenu purchase={purchase} />}
        </>
      }
      footer={
        isOpen ? (
          <CommitmentBar purchase={purchase} />
        ) : (
          (renderOrderActions(myOrder) ?? (isManager && renderManagerAction(purchase)))
        )
      }
    >
      <Hero purchase={purchase} />
      <Column gap="none">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <PriceTag
          priceCents={priceCents}
          comparisonCents={purchase.shopPriceCents}
          variant="amount"
        />
      </Column>
      <OutcomeCallout campaign={purchase} />
      {isOpen && myQty !== null && (
        <Callout
          tone="success"
          text={t('youAreIn', { quantity: formatQuantity(myQty, purchase.unitLabel) })}
        />
      )}
      {myOrder && <OwnOrderCard purchase={purchase} order={myOrder} />}
      {purchase.status !== 'cancelled' && <TierCard campaign={purchase} />}
      <Links purchase={purchase} />
      <AboutCard
        campaign={purchase}
        extraRows={[
          [t('perPersonCap'), purchase.maxQtyPerPerson],
          [t('totalCap'), purchase.maxQty],
          [t('totalDelivered'), purchase.deliveredQty],
        ]}
      />
    </Screen>
  );
}

export function PurchaseScreen() {
  useLiveCampaigns();
  return (
    <PurchaseRoute title={t('purchase')}>
      {(purchase) => <Purchase purchase={purchase} />}
    </PurchaseRoute>
  );
}

const useStyles = createStyles((colors) => ({
  hero: { width: '100%', aspectRatio: 2.2, borderRadius: radius.card },
  badges: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  avatars: { flexDirection: 'row', paddingRight: spacing.sm },
  avatar: {
    marginRight: -spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
