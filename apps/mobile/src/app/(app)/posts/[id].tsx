import { PostScreen } from '@/features/feed/PostScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(PostScreen);
