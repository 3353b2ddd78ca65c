import { DebtImportScreen } from '@/features/collections/DebtImportScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(DebtImportScreen, { role: 'isManager' });
