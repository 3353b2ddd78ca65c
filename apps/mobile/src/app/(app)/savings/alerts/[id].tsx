import { AlertScreen } from '@/features/savings/AlertScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(AlertScreen);
