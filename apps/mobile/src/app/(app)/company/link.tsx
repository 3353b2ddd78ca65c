import { LinkCondoScreen } from '@/features/company/LinkCondoScreen';
import { requireCompany } from '@/features/company/requireCompany';

export default requireCompany(LinkCondoScreen);
