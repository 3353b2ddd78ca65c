import { RequestExpenseScreen } from '@/features/requests/RequestExpenseScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(RequestExpenseScreen, { role: 'isManager' });
