import { useQuery } from '@tanstack/react-query';
import { Topic, useGetNotificationSettings, useSetNotificationSettings } from '@varanda/api';
import { Button, Callout, ListGroup, SwitchRow, Text } from '@varanda/ui';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useIsOnline } from '@/data/connectivity';
import { queryClient, SKIP_REFETCH } from '@/data/queryClient';
import { useServices } from '@/platform/services';
import { t } from './messages';
import { TOPIC_TILES } from './topics';

/** The permission is read again whenever the user returns from the system's settings. */
function PermissionBanner() {
  const { push } = useServices();
  const { data: permission } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.getPermission(),
    staleTime: 0,
    networkMode: 'always',
  });
  if (!permission || permission === 'granted') return null;
  return (
    <>
      <Callout
        tone="warning"
        icon="notifications-off"
        title={t('refusedTitle')}
        text={t('refusedText')}
      />
      <Button variant="soft" label={t('turnOn')} onPress={() => push.openSettings()} />
    </>
  );
}

export function NotificationSettingsScreen() {
  const isOnline = useIsOnline();
  const query = useGetNotificationSettings();
  const save = useSetNotificationSettings({
    mutation: {
      ...SKIP_REFETCH.mutation,
      scope: { id: 'notificationSettings' },
      onMutate: ({ data }) => queryClient.setQueryData(query.queryKey, data),
      onError: () => void query.refetch(),
    },
  });

  function toggleTopic(muted: Topic[], topic: Topic) {
    const mutedTopics = muted.includes(topic)
      ? muted.filter((other) => other !== topic)
      : [...muted, topic];
    save.mutate({ data: { mutedTopics } });
  }

  return (
    <Screen title={t('settings')}>
      <PermissionBanner />
      <Text color="textMuted">{t('settingsText')}</Text>
      <QueryBoundary query={query}>
        {({ mutedTopics }) => (
          <ListGroup>
            {Object.values(Topic).map((topic) => (
              <SwitchRow
                key={topic}
                {...TOPIC_TILES[topic]}
                title={t(topic)}
                subtitle={topic === 'urgent_notices' ? t('alwaysOn') : undefined}
                value={!mutedTopics.includes(topic)}
                disabled={topic === 'urgent_notices' || !isOnline}
                onChange={() => toggleTopic(mutedTopics, topic)}
              />
            ))}
          </ListGroup>
        )}
      </QueryBoundary>
    </Screen>
  );
}
