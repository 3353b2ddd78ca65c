import { AmenityScreen } from '@/features/amenities/AmenityScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(AmenityScreen);
