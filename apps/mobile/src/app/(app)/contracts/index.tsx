import { ContractsScreen } from '@/features/savings/ContractsScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ContractsScreen);
