import { FinanceScreen } from '@/features/home/FinanceScreen';
import { tTabs } from '@/session/HomeTabs';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(FinanceScreen, { tabTitle: tTabs('amenities') });
