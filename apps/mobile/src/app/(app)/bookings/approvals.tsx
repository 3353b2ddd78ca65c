import { ApprovalsScreen } from '@/features/amenities/ApprovalsScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ApprovalsScreen, { role: 'isManager' });
