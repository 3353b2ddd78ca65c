import { TenderScreen } from '@/features/savings/TenderScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(TenderScreen);
