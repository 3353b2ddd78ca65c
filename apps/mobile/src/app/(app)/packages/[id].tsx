import { PackageScreen } from '@/features/packages/PackageScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(PackageScreen);
