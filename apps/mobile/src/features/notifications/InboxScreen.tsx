import {
  type InboxItem,
  useListNotificationsInfinite,
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
} from '@varanda/api';
import { createStyles, ListRow, radius, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { View } from 'react-native';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { ActionMenu } from '@/components/sheets';
import { useIsOnline } from '@/data/connectivity';
import { PAGED } from '@/data/queryClient';
import { formatAge, joinParts } from '@/i18n/format';
import { useAccount } from '@/session/AccountProvider';
import { t } from './messages';
import { TOPIC_TILES } from './topics';
import { useOpenNotification } from './usePushNotifications';

function UnreadDot() {
  return <View accessible role="img" aria-label={t('unread')} style={useStyles().dot} />;
}

export function InboxScreen() {
  const { condos } = useAccount();
  const isOnline = useIsOnline();
  const query = useListNotificationsInfinite(undefined, PAGED);
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useOpenNotification();

  function openItem(item: InboxItem) {
    if (!item.readAt && isOnline) markRead.mutate({ notificationId: item.id });
    openNotification(item);
  }

  const getCondoName = ({ condoId }: InboxItem) =>
    condos.length > 1 && condos.find(({ id }) => id === condoId)?.name;
  return (
    <ScreenFrame
      title={t('title')}
      actions={
        <ActionMenu
          title={t('title')}
          actions={[
            {
              label: t('markAllRead'),
              icon: 'checkmark-done',
              onPress: () => markAllRead.mutate(),
            },
            {
              label: t('settings'),
              icon: 'settings',
              onPress: () => router.push('/notifications/settings'),
            },
          ]}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(item) => (
          <ListRow
            {...TOPIC_TILES[item.topic]}
            title={item.title}
            subtitle={item.body}
            isTrailingFixed
            trailing={!item.readAt && <UnreadDot />}
            onPress={() => openItem(item)}
          >
            <Text variant="captionBold" color="textMuted">
              {joinParts(getCondoName(item), formatAge(item.createdAt))}
            </Text>
          </ListRow>
        )}
        empty={{ icon: 'notifications', title: t('empty'), text: t('emptyText') }}
      />
    </ScreenFrame>
  );
}

const useStyles = createStyles((colors) => ({
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
