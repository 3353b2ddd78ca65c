import { type IconName, ListGroup, ListRow, Section, type Tone } from '@varanda/ui';
import { router } from 'expo-router';
import { PersonAvatar } from '@/components/PersonAvatar';
import { Screen } from '@/components/Screen';
import { useTabHeader } from '@/components/TabScreen';
import { SignOutRow } from '@/features/account/SignOutRow';
import { AwaitingApprovalScreen } from '@/features/condos/AwaitingApprovalScreen';
import { describeMembership } from '@/features/condos/describeMembership';
import { NoCondoPrompt } from '@/features/condos/NoCondoPrompt';
import { useAccount } from '@/session/AccountProvider';
import { tTabs } from '@/session/HomeTabs';
import { t } from './messages';

type MenuEntry = [title: string, route: string, icon: IconName, tone: Tone];

const MANAGEMENT: MenuEntry[] = [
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

const COMMUNITY: MenuEntry[] = [
  [t('packages'), '/packages', 'cube', 'warning'],
  [t('groupPurchases'), '/purchases', 'basket', 'primary'],
  [t('providers'), '/providers', 'hammer', 'info'],
  [t('messages'), '/messages', 'chatbubbles', 'success'],
];

const PERSONAL: MenuEntry[] = [
  [t('condos'), '/condos', 'swap-horizontal', 'neutral'],
  [t('notificationSettings'), '/notifications/settings', 'notifications', 'neutral'],
  [t('watch'), '/watch', 'watch', 'neutral'],
  [t('privacy'), '/privacy', 'shield-checkmark', 'neutral'],
];

function renderEntry([title, route, icon, tone]: MenuEntry) {
  return (
    <ListRow key={route} title={title} icon={icon} tone={tone} onPress={() => router.push(route)} />
  );
}

export function MoreScreen() {
  const { profile, condo } = useAccount();
  const header = useTabHeader(tTabs('more'));
  if (condo?.isPending) return <AwaitingApprovalScreen />;
  const isCompanyUser = profile.roleDefault === 'company' || condo?.role === 'company_staff';
  return (
    <Screen {...header}>
      <ListGroup>
        <ListRow
          leading={<PersonAvatar person={profile} size={52} />}
          title={profile.name}
          subtitle={condo?.memberships.map(describeMembership).join('\n') ?? profile.email}
          onPress={() => router.push('/profile')}
        />
        {isCompanyUser && renderEntry([t('companyDashboard'), '/company', 'business', 'info'])}
      </ListGroup>
      {condo?.isManager && (
        <Section title={t('management')}>
          <ListGroup>{MANAGEMENT.map(renderEntry)}</ListGroup>
        </Section>
      )}
      {condo ? (
        <Section title={t('community')}>
          <ListGroup>{COMMUNITY.map(renderEntry)}</ListGroup>
        </Section>
      ) : (
        <NoCondoPrompt />
      )}
      <Section title={t('you')}>
        <ListGroup>
          {PERSONAL.map(renderEntry)}
          <SignOutRow />
        </ListGroup>
      </Section>
    </Screen>
  );
}
