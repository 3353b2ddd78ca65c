import { NewContractScreen } from '@/features/savings/ContractForm';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(NewContractScreen, { role: 'isManager' });
