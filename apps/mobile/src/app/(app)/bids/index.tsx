import { TendersScreen } from '@/features/savings/TendersScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(TendersScreen);
