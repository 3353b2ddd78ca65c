import { AlertsScreen } from '@/features/savings/AlertsScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(AlertsScreen);
