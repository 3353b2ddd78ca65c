import { RequestScreen } from '@/features/requests/RequestScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(RequestScreen);
