import { QuestionsScreen } from '@/features/purchases/QuestionsScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(QuestionsScreen);
