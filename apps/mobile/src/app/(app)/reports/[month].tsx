import { ReportScreen } from '@/features/reports/ReportScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ReportScreen);
