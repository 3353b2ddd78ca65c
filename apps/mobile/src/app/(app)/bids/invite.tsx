import { InviteProvidersScreen } from '@/features/providers/TenderInvitations';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(InviteProvidersScreen, { role: 'isManager' });
