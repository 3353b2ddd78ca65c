import { ListGroup, ListRow, Section } from '@varanda/ui';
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
import { COMMUNITY_ENTRIES, MANAGEMENT_ENTRIES, PERSONAL_ENTRIES, renderMenuEntry } from './menu';
import { t } from './messages';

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
        {isCompanyUser && renderMenuEntry([t('companyDashboard'), '/company', 'business', 'info'])}
        {profile.roleDefault === 'provider' &&
          renderMenuEntry([t('providerHome'), '/provider/quotes', 'hammer', 'info'])}
      </ListGroup>
      {condo?.isManager && (
        <Section title={t('management')}>
          <ListGroup>{MANAGEMENT_ENTRIES.map(renderMenuEntry)}</ListGroup>
        </Section>
      )}
      {condo ? (
        <Section title={t('community')}>
          <ListGroup>{COMMUNITY_ENTRIES.map(renderMenuEntry)}</ListGroup>
        </Section>
      ) : (
        <NoCondoPrompt />
      )}
      <Section title={t('you')}>
        <ListGroup>
          {PERSONAL_ENTRIES.map(renderMenuEntry)}
          <SignOutRow />
        </ListGroup>
      </Section>
    </Screen>
  );
}
