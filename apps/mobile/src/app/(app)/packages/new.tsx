import { LogPackageScreen } from '@/features/packages/LogPackageScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(LogPackageScreen, { role: 'isFrontDesk' });
