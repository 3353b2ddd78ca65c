import { PickupScreen } from '@/features/packages/PickupScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(PickupScreen, { role: 'isFrontDesk' });
