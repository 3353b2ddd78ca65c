import { LateFeesScreen } from '@/features/collections/LateFeesScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(LateFeesScreen, { role: 'isManager' });
