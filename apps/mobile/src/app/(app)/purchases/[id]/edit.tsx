import { EditPurchaseScreen } from '@/features/purchases/form/screens';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(EditPurchaseScreen, { role: 'isManager' });
