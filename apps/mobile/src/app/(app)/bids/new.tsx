import { NewTenderScreen } from '@/features/savings/TenderForms';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(NewTenderScreen, { role: 'isManager' });
