import { requireCompany } from '@/features/company/requireCompany';
import { StaffScreen } from '@/features/company/StaffScreen';

export default requireCompany(StaffScreen);
