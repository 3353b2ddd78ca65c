import { FeeRunScreen } from '@/features/billing/FeeRunScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(FeeRunScreen, { role: 'isManager' });
