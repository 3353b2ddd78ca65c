import { NewIdeaScreen } from '@/features/savings/NewIdeaScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(NewIdeaScreen);
