import { AmenityFormScreen } from '@/features/amenities/AmenityFormScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(AmenityFormScreen, { role: 'isManager' });
