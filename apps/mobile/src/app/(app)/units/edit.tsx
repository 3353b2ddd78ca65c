import { EditUnitsScreen } from '@/features/units/EditUnitsScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(EditUnitsScreen, { role: 'isManager' });
