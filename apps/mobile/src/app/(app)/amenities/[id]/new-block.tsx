import { NewBlockScreen } from '@/features/amenities/NewBlockScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(NewBlockScreen, { role: 'isManager' });
