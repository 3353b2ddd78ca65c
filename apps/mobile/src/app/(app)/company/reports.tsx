import { BulkReportsScreen } from '@/features/company/bulk/BulkReportsScreen';
import { requireCompany } from '@/features/company/requireCompany';

export default requireCompany(BulkReportsScreen);
