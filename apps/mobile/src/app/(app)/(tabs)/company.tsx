import { DashboardScreen } from '@/features/company/DashboardScreen';
import { requireCompany } from '@/features/company/requireCompany';

export default requireCompany(DashboardScreen, { isTab: true });
