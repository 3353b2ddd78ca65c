import { defineMessages } from '@/i18n/messages';
import { useAccount } from './AccountProvider';
import { AppTabs, type TabDefinition } from './TabBar';

export const tTabs = defineMessages({
  feed: ['Feed', 'Mural'],
  amenities: ['Amenities', 'Reservas'],
  requests: ['Requests', 'Chamados'],
  finance: ['Finance', 'Finanças'],
  more: ['More', 'Mais'],
});

const TABS: TabDefinition[] = [
  { name: 'feed', label: tTabs('feed'), icon: 'newspaper-outline', selectedIcon: 'newspaper' },
  {
    name: 'amenities',
    label: tTabs('amenities'),
    icon: 'calendar-outline',
    selectedIcon: 'calendar',
  },
  {
    name: 'requests',
    label: tTabs('requests'),
    icon: 'construct-outline',
    selectedIcon: 'construct',
  },
  { name: 'finance', label: tTabs('finance'), icon: 'wallet-outline', selectedIcon: 'wallet' },
  {
    name: 'more',
    childName: 'company',
    label: tTabs('more'),
    icon: 'grid-outline',
    selectedIcon: 'grid',
  },
];

export function HomeTabs() {
  return <AppTabs tabs={TABS} isBarHidden={useAccount().condo?.isPending} />;
}
