import { ImportScreen } from '@/features/spending/ImportScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ImportScreen, { role: 'isManager' });
