import { EditExpenseScreen } from '@/features/spending/EditExpenseScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(EditExpenseScreen, { role: 'isManager' });
