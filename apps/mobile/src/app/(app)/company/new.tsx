export { NewCompanyScreen as default } from '@/features/company/NewCompanyScreen';
