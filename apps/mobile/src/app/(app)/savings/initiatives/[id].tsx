import { InitiativeScreen } from '@/features/savings/InitiativeScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(InitiativeScreen);
