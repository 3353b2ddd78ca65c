import { InviteScreen } from '@/features/condos/InviteScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(InviteScreen, { role: 'isManager' });
