import { ListGroup, ListRow, Section } from '@varanda/ui';
import { router } from 'expo-router';
import { SignOutRow } from '@/features/account/SignOutRow';
import { NOTIFICATIONS_ENTRY, PRIVACY_ENTRY, renderMenuEntry } from '@/features/home/menu';
import { useAccount } from '@/session/AccountProvider';
import { t } from './messages';

/** What the More tab offers, for a provider, who has no such tab. */
export function AccountSection() {
  const { condo } = useAccount();
  return (
    <Section title={t('account')}>
      <ListGroup>
        <ListRow
          icon="business"
          title={t(condo ? 'myCondo' : 'joinCondo')}
          subtitle={condo?.name}
          onPress={() => router.navigate('/feed')}
        />
        {renderMenuEntry([t('personalDetails'), '/profile', 'person', 'neutral'])}
        {[NOTIFICATIONS_ENTRY, PRIVACY_ENTRY].map(renderMenuEntry)}
        <SignOutRow />
      </ListGroup>
    </Section>
  );
}
