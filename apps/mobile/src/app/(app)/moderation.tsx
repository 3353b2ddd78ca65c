import { ModerationScreen } from '@/features/feed/ModerationScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ModerationScreen, { role: 'isManager' });
