import { BlocksScreen } from '@/features/amenities/BlocksScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(BlocksScreen, { role: 'isManager' });
