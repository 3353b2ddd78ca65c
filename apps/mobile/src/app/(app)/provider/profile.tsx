export { ProviderProfileTab as default } from '@/features/providers/ProviderProfileTab';
