import { NewPurchaseScreen } from '@/features/purchases/form/screens';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(NewPurchaseScreen, { role: 'isManager' });
