import { useCountUnreadMessages, useGetOwnProvider } from '@varanda/api';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { t as tChat } from '@/features/chat/messages';
import { t as tHome } from '@/features/home/messages';
import { AppTabs } from '@/session/TabBar';
import { AccountSection } from './AccountSection';
import { t, tQuote } from './messages';
import { ProviderForm } from './ProviderForm';

/** A provider's home, or the set-up of their profile while they have none. */
export function ProviderTabs() {
  const query = useGetOwnProvider();
  const unread = useCountUnreadMessages().data;
  if (!query.data) {
    return (
      <Screen title={tHome('providerHome')} isTab>
        <QueryBoundary query={query} skeleton="summary">
          {() => null}
        </QueryBoundary>
        <AccountSection />
      </Screen>
    );
  }
  if (!query.data.profile) {
    return (
      <ProviderForm profile={null}>
        <AccountSection />
      </ProviderForm>
    );
  }
  return (
    <AppTabs
      tabs={[
        {
          name: 'quotes',
          label: tQuote('quotes'),
          icon: 'document-text-outline',
          selectedIcon: 'document-text',
          count: query.data.requestedCount,
        },
        {
          name: 'messages',
          label: tChat('title'),
          icon: 'chatbubbles-outline',
          selectedIcon: 'chatbubbles',
          count: unread?.count,
        },
        { name: 'profile', label: t('profile'), icon: 'person-outline', selectedIcon: 'person' },
      ]}
    />
  );
}
