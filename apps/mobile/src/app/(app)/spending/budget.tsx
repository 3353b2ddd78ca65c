import { BudgetScreen } from '@/features/spending/BudgetScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(BudgetScreen);
