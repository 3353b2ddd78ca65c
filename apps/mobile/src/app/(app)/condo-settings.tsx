import { CondoSettingsScreen } from '@/features/condos/CondoSettingsScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(CondoSettingsScreen, { role: 'isManager' });
