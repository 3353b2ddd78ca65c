import { RequestsScreen } from '@/features/requests/RequestsScreen';
import { tTabs } from '@/session/HomeTabs';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(RequestsScreen, { tabTitle: tTabs('requests') });
