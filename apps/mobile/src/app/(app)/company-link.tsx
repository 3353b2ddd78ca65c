import { CompanyLinkScreen } from '@/features/company/CompanyLinkScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(CompanyLinkScreen, { role: 'isManager' });
