export { EditProviderScreen as default } from '@/features/providers/ProviderForm';
