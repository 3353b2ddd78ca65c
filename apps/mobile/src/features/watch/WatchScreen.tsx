import {
  Badge,
  type BadgeProps,
  Button,
  Callout,
  Card,
  Column,
  EmptyState,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Section,
  Text,
} from '@varanda/ui';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen, usePullToRefresh } from '@/components/Screen';
import { useIsOnline } from '@/data/connectivity';
import { formatDate } from '@/i18n/format';
import { t } from './messages';
import { type Pickup, type SyncState, useSyncState } from './syncState';
import { usePairing } from './usePairing';

const STATUS_BADGES: Record<Pickup['status'], BadgeProps> = {
  queued: { label: t('queued'), tone: 'warning', icon: 'time' },
  collected: { label: t('collected'), tone: 'success', icon: 'checkmark' },
  refused: { label: t('refused'), tone: 'danger' },
};

function SyncSummary({ state }: { state: SyncState }) {
  const { refreshing, onRefresh } = usePullToRefresh();
  const isOnline = useIsOnline();
  return (
    <>
      <Card variant="summary">
        <Row>
          <Column gap="none" fill>
            <Text variant="label" color="onSummaryMuted">
              {t('lastSync')}
            </Text>
            <Text variant="title" color="onSummary" numeric>
              {state.syncedAtMs
                ? formatDate(new Date(state.syncedAtMs), 'dayTime')
                : t('neverSynced')}
            </Text>
          </Column>
          <Icon name="watch" size={44} color="onSummary" />
        </Row>
        <Row gap="xs">
          <Icon name="checkmark-circle" size={18} color="summaryAccent" />
          <Text variant="label" color="summaryAccent">
            {t('ready')}
          </Text>
        </Row>
      </Card>
      {state.hasFailed && <Callout tone="warning" text={t('syncFailed')} />}
      <Button
        variant="soft"
        icon="sync"
        label={t('syncNow')}
        isBusy={refreshing}
        disabled={!isOnline}
        onPress={onRefresh}
      />
    </>
  );
}

function PickupList({ pickups }: { pickups: Pickup[] }) {
  return (
    <Section title={t('pickups')}>
      {pickups.length === 0 ? (
        <Card>
          <Row>
            <IconTile icon="checkmark-done" tone="success" />
            <Text color="textMuted" fill>
              {t('noPickups')}
            </Text>
          </Row>
        </Card>
      ) : (
        <ListGroup>
          {pickups.map(({ packageId, carrier, receivedAt, status }) => (
            <ListRow
              key={packageId}
              icon="cube"
              tone="neutral"
              title={carrier ?? t('package')}
              subtitle={formatDate(receivedAt, 'dayTime')}
              trailing={<Badge {...STATUS_BADGES[status]} />}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

function FeatureList() {
  return (
    <Section title={t('features')}>
      <ListGroup>
        <ListRow icon="megaphone" tone="danger" title={t('notices')} subtitle={t('noticesText')} />
        <ListRow icon="calendar" tone="info" title={t('bookings')} subtitle={t('bookingsText')} />
        <ListRow icon="cube" tone="warning" title={t('packages')} subtitle={t('packagesText')} />
      </ListGroup>
    </Section>
  );
}

export function WatchScreen() {
  const pairingQuery = usePairing();
  const state = useSyncState().data;
  const checkAction = {
    label: t('checkAgain'),
    isBusy: pairingQuery.isFetching,
    onPress: () => void pairingQuery.refetch(),
  };
  return (
    <Screen title={t('watch')}>
      <QueryBoundary query={pairingQuery} skeleton="summary">
        {(pairing) => (
          <>
            {pairing === 'ready' ? (
              state && <SyncSummary state={state} />
            ) : (
              <EmptyState
                icon="watch"
                title={t(pairing)}
                text={t(`${pairing}Text`)}
                action={pairing === 'unsupported' ? undefined : checkAction}
              />
            )}
            {state && (pairing === 'ready' || state.pickups.length > 0) && (
              <PickupList pickups={state.pickups} />
            )}
            <FeatureList />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
