import { NewFeeScreen } from '@/features/billing/NewFeeScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(NewFeeScreen, { role: 'isManager' });
