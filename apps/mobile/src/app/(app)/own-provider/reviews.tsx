export { OwnReviewsScreen as default } from '@/features/providers/OwnReviewsScreen';
