import { NewRequestScreen } from '@/features/requests/NewRequestScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(NewRequestScreen);
