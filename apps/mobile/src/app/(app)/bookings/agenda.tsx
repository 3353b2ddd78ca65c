import { AgendaScreen } from '@/features/amenities/AgendaScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(AgendaScreen, { role: 'isFrontDesk' });
