import { DirectoryScreen } from '@/features/collections/DirectoryScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(DirectoryScreen, { role: 'isManager' });
