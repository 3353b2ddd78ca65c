import { ProvidersScreen } from '@/features/providers/ProvidersScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ProvidersScreen);
