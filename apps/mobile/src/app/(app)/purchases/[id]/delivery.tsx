import { DeliveryScreen } from '@/features/purchases/DeliveryScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(DeliveryScreen, { role: 'isManager' });
