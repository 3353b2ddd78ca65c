import { NewInitiativeScreen } from '@/features/savings/NewInitiativeScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(NewInitiativeScreen, { role: 'isManager' });
