import { ComparisonScreen } from '@/features/savings/ComparisonScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ComparisonScreen);
