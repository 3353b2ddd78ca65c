export { OwnReviewsScreen as default } from '@/features/providers/ProviderHome';
