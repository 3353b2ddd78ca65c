import { NewJointPurchaseScreen } from '@/features/purchases/joint/NewJointPurchaseScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(NewJointPurchaseScreen, { role: 'isManager' });
