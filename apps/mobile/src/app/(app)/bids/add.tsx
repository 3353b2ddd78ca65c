import { NewBidScreen } from '@/features/savings/TenderForms';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(NewBidScreen, { role: 'isManager' });
