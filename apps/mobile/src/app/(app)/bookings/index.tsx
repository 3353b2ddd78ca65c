import { MyBookingsScreen } from '@/features/amenities/MyBookingsScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(MyBookingsScreen);
