import { LevyScreen } from '@/features/collections/LevyScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(LevyScreen, { role: 'isManager' });
