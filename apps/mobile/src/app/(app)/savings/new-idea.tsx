import { NewIdeaScreen } from '@/features/savings/IdeasScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(NewIdeaScreen);
