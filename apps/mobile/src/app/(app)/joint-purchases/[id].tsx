import { JointPurchaseScreen } from '@/features/purchases/joint/JointPurchaseScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(JointPurchaseScreen);
