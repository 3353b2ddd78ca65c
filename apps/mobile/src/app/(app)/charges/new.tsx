import { UnitChargeScreen } from '@/features/collections/UnitChargeScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(UnitChargeScreen, { role: 'isManager' });
