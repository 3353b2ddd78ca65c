import { PurchasesScreen } from '@/features/purchases/PurchasesScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(PurchasesScreen);
