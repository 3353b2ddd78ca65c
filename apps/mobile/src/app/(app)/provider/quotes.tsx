export { ProviderQuotesTab as default } from '@/features/providers/ProviderQuotesTab';
