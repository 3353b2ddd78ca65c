import { PackagesScreen } from '@/features/packages/PackagesScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(PackagesScreen);
