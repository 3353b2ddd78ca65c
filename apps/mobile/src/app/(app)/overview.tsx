import { OverviewScreen } from '@/features/overview/OverviewScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(OverviewScreen, { role: 'isManager' });
