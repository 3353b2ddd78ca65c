import { CostsScreen } from '@/features/company/CostsScreen';
import { requireCompany } from '@/features/company/requireCompany';

export default requireCompany(CostsScreen);
