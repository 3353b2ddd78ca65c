import { ExpenseScreen } from '@/features/spending/ExpenseScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ExpenseScreen);
