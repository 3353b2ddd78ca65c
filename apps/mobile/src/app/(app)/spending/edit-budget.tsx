import { EditBudgetScreen } from '@/features/spending/EditBudgetScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(EditBudgetScreen, { role: 'isManager' });
