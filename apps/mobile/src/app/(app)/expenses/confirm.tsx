import { ConfirmDraftScreen } from '@/features/spending/NewExpenseScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ConfirmDraftScreen, { role: 'isManager' });
