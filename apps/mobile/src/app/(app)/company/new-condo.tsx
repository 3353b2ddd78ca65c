import { NewCondoScreen } from '@/features/company/NewCondoScreen';
import { requireCompany } from '@/features/company/requireCompany';

export default requireCompany(NewCondoScreen);
