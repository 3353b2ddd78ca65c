import { UnitScreen } from '@/features/collections/UnitScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(UnitScreen);
