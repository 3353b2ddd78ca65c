import { ExpensesScreen } from '@/features/spending/ExpensesScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ExpensesScreen);
