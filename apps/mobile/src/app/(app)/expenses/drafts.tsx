import { DraftsScreen } from '@/features/spending/DraftsScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(DraftsScreen, { role: 'isManager' });
