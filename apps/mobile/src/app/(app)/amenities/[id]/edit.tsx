import { EditAmenityScreen } from '@/features/amenities/AmenityFormScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(EditAmenityScreen, { role: 'isManager' });
