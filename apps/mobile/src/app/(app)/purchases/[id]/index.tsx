import { PurchaseScreen } from '@/features/purchases/PurchaseScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(PurchaseScreen);
