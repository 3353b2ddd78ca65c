import { FundsScreen } from '@/features/spending/FundsScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(FundsScreen);
