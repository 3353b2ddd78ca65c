export { QuoteScreen as default } from '@/features/providers/QuoteScreen';
