import {
  type PackageDetail,
  useCollectPackage,
  useDeletePackage,
  useGetPackage,
} from '@varanda/api';
import { Badge, Button, Card, Column, IconTile, ListGroup, ListRow, Row, Text } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { PhotoGrid } from '@/components/files/PhotoGrid';
import { QrCode } from '@/components/QrCode';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { ActionMenu, ConfirmSheet, useSheet } from '@/components/sheets';
import { tCommon } from '@/i18n/common';
import { formatDate } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';
import { getPackageTile } from './PackageRow';

function PickupPass({ token }: { token: string }) {
  return (
    <Card>
      <Text variant="subheading" align="center">
        {t('showCode')}
      </Text>
      <QrCode value={token} label={t('pickupQr')} />
      <Column gap="none" align="center">
        <Text variant="caption" color="textMuted">
          {t('pickupCode')}
        </Text>
        <Text variant="amount" selectable testID="pickup-code">
          {token}
        </Text>
      </Column>
    </Card>
  );
}

function CollectAction({ item }: { item: PackageDetail }) {
  const sheet = useSheet();
  const collect = useCollectPackage({ mutation: { onSuccess: sheet.onClose } });
  const label = t(item.pickupToken ? 'markOwn' : 'markByDesk');
  return (
    <>
      <Button variant="secondary" icon="checkmark" label={label} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet}
        title={label}
        text={t(item.pickupToken ? 'markOwnText' : 'markByDeskText', { unit: item.unitLabel })}
        confirmLabel={t('markCollected')}
        mutation={collect}
        onConfirm={() => collect.mutate({ packageId: item.id })}
      />
    </>
  );
}

function RemoveAction({ item }: { item: PackageDetail }) {
  const sheet = useSheet();
  const remove = useDeletePackage({ mutation: { onSuccess: goBack } });
  const label = t('removePackage');
  return (
    <>
      <ActionMenu
        title={t('package')}
        actions={[{ label, icon: 'trash', isDestructive: true, onPress: sheet.open }]}
      />
      <ConfirmSheet
        {...sheet}
        title={label}
        text={t('removeText', { unit: item.unitLabel })}
        confirmLabel={tCommon('remove')}
        isDestructive
        mutation={remove}
        onConfirm={() => remove.mutate({ packageId: item.id })}
      />
    </>
  );
}

function PackageContent({ item }: { item: PackageDetail }) {
  const { collectedAt, confirmedBy } = item;
  const isRemovable = useCondo().isFrontDesk && !collectedAt && !item.isPurchase;
  return (
    <Screen
      title={t('package')}
      actions={isRemovable && <RemoveAction item={item} />}
      footer={!collectedAt && <CollectAction item={item} />}
    >
      <Card>
        <Row>
          <IconTile {...getPackageTile(item)} size={48} />
          <Column gap="xs" fill>
            <Text variant="subheading">{item.carrier}</Text>
            <Row gap="xs" wrap>
              <Badge
                tone={collectedAt ? 'success' : 'warning'}
                label={t(collectedAt ? 'collected' : 'waiting')}
              />
              <Badge icon="home" label={item.unitLabel} />
            </Row>
          </Column>
        </Row>
        {item.note ? <Text color="textMuted">{item.note}</Text> : null}
      </Card>
      {item.pickupToken && !collectedAt && <PickupPass token={item.pickupToken} />}
      <ListGroup>
        <ListRow
          icon="download"
          tone="info"
          title={t('receivedBy', { name: item.loggedBy.name })}
          subtitle={formatDate(item.loggedAt, 'dateTime')}
        />
        {collectedAt && confirmedBy && (
          <ListRow
            icon="checkmark-circle"
            tone="success"
            title={t('confirmedBy', { name: confirmedBy.name })}
            subtitle={formatDate(collectedAt, 'dateTime')}
          />
        )}
      </ListGroup>
      {item.photo && <PhotoGrid photos={[item.photo]} />}
    </Screen>
  );
}

export function PackageScreen() {
  const query = useGetPackage(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('package')} query={query} skeleton="summary">
      {(item) => <PackageContent item={item} />}
    </QueryScreen>
  );
}
