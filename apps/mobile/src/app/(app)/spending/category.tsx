import { CategoryScreen } from '@/features/spending/CategoryScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(CategoryScreen);
