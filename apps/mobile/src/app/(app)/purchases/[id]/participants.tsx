import { ParticipantsScreen } from '@/features/purchases/ParticipantsScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ParticipantsScreen);
