import { useCountUnreadNotifications } from '@varanda/api';
import { IconButton } from '@varanda/ui';
import { router } from 'expo-router';
import { t } from './messages';

export function InboxButton() {
  const { data } = useCountUnreadNotifications();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('title')}
      count={data?.count}
      onPress={() => router.push('/notifications')}
    />
  );
}
