import { ChargeScreen } from '@/features/billing/ChargeScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ChargeScreen);
