import { NewExpenseScreen } from '@/features/spending/NewExpenseScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(NewExpenseScreen, { role: 'isManager' });
