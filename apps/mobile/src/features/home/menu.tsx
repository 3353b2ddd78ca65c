import { type IconName, ListRow, type Tone } from '@varanda/ui';
import { router } from 'expo-router';
import { t } from './messages';

type MenuEntry = [title: string, route: string, icon: IconName, tone: Tone];

export const MANAGEMENT_ENTRIES: MenuEntry[] = [
  [t('overview'), '/overview', 'today', 'primary'],
  [t('fees'), '/fees', 'receipt', 'success'],
  [t('overdue'), '/overdue', 'alarm', 'warning'],
  [t('members'), '/members', 'people', 'info'],
  [t('units'), '/units', 'home', 'primary'],
  [t('invite'), '/invite', 'qr-code', 'success'],
  [t('moderation'), '/moderation', 'flag', 'warning'],
  [t('auditLog'), '/audit', 'time', 'info'],
  [t('condoSettings'), '/condo-settings', 'settings', 'neutral'],
  [t('company'), '/company-link', 'business', 'neutral'],
];

export const COMMUNITY_ENTRIES: MenuEntry[] = [
  [t('packages'), '/packages', 'cube', 'warning'],
  [t('groupPurchases'), '/purchases', 'basket', 'primary'],
  [t('providers'), '/providers', 'hammer', 'info'],
  [t('messages'), '/messages', 'chatbubbles', 'success'],
];

export const NOTIFICATIONS_ENTRY: MenuEntry = [
  t('notificationSettings'),
  '/notifications/settings',
  'notifications',
  'neutral',
];
export const PRIVACY_ENTRY: MenuEntry = [t('privacy'), '/privacy', 'shield-checkmark', 'neutral'];
export const PERSONAL_ENTRIES: MenuEntry[] = [
  [t('condos'), '/condos', 'swap-horizontal', 'neutral'],
  NOTIFICATIONS_ENTRY,
  [t('watch'), '/watch', 'watch', 'neutral'],
  PRIVACY_ENTRY,
];

export function renderMenuEntry([title, route, icon, tone]: MenuEntry) {
  return (
    <ListRow
      key={route}
      title={title}
      icon={icon}
      tone={tone}
      onPress={() => router.navigate(route)}
    />
  );
}
