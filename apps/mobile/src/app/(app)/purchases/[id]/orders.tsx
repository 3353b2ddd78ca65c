import { OrdersScreen } from '@/features/purchases/OrdersScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(OrdersScreen, { role: 'isManager' });
