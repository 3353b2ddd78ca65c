import { ProviderScreen } from '@/features/providers/ProviderScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ProviderScreen);
