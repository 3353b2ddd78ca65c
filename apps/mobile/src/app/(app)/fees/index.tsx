import { FeeRunsScreen } from '@/features/billing/FeeRunsScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(FeeRunsScreen, { role: 'isManager' });
