import { Button, Column, EmptyState } from '@varanda/ui';
import { router } from 'expo-router';
import { t } from './messages';

export function NoCondoPrompt() {
  return (
    <Column>
      <EmptyState icon="business" title={t('noCondoTitle')} text={t('noCondoText')} />
      <Button label={t('joinCondo')} icon="key" onPress={() => router.push('/join')} />
      <Button
        label={t('createCondo')}
        icon="add"
        variant="secondary"
        onPress={() => router.push('/condos/new')}
      />
    </Column>
  );
}
