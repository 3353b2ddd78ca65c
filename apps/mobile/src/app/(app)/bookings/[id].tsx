import { BookingScreen } from '@/features/amenities/BookingScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(BookingScreen);
