import { OverdueScreen } from '@/features/collections/OverdueScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(OverdueScreen, { role: 'isManager' });
