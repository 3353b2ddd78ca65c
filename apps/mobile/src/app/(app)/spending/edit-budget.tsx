import { EditBudgetScreen } from '@/features/spending/BudgetScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(EditBudgetScreen, { role: 'isManager' });
