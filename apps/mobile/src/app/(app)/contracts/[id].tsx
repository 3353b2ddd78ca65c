import { ContractScreen } from '@/features/savings/ContractScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ContractScreen);
