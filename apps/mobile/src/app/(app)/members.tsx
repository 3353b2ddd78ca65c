import { MembersScreen } from '@/features/condos/MembersScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(MembersScreen, { role: 'isManager' });
