import { EditContractScreen } from '@/features/savings/ContractForm';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(EditContractScreen, { role: 'isManager' });
