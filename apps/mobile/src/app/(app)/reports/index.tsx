import { ReportsScreen } from '@/features/reports/ReportsScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ReportsScreen);
