import { AuditScreen } from '@/features/audit/AuditScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(AuditScreen, { role: 'isManager' });
