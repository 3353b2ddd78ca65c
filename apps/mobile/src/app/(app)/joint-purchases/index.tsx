import { JointPurchasesScreen } from '@/features/purchases/joint/JointPurchasesScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(JointPurchasesScreen);
