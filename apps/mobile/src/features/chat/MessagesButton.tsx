import { useCountUnreadMessages } from '@varanda/api';
import { IconButton } from '@varanda/ui';
import { router } from 'expo-router';
import { t } from './messages';

export function MessagesButton() {
  const { data } = useCountUnreadMessages();
  return (
    <IconButton
      icon="chatbubbles-outline"
      label={t('title')}
      count={data?.count}
      onPress={() => router.push('/messages')}
    />
  );
}
