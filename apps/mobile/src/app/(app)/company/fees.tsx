import { BulkFeesScreen } from '@/features/company/bulk/BulkFeesScreen';
import { requireCompany } from '@/features/company/requireCompany';

export default requireCompany(BulkFeesScreen);
