import { ComposerScreen } from '@/features/feed/ComposerScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ComposerScreen);
