import { NewQuoteScreen } from '@/features/providers/NewQuoteScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(NewQuoteScreen);
