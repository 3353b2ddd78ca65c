export { ProviderTabs as default } from '@/features/providers/ProviderTabs';
