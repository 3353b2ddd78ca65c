import { EmptyState } from '@varanda/ui';
import { router } from 'expo-router';
import { Screen } from '@/components/Screen';
import { getErrorCodeText } from '@/i18n/errors';
import { t } from './messages';

export function NotFoundScreen() {
  return (
    <Screen title={t('notFound')}>
      <EmptyState
        icon="compass"
        title={getErrorCodeText('not_found')}
        action={{ label: t('goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
