import { AgreementScreen } from '@/features/collections/AgreementScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(AgreementScreen, { role: 'isManager' });
