import { useListOwnReviewsInfinite } from '@varanda/api';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { t } from './messages';
import { NO_REVIEWS, ReviewRow } from './Ratings';

export function OwnReviewsScreen() {
  const query = useListOwnReviewsInfinite({}, PAGED);
  return (
    <ScreenFrame title={t('reviews')}>
      <PagedList
        query={query}
        renderItem={(review) => <ReviewRow review={review} />}
        empty={NO_REVIEWS}
      />
    </ScreenFrame>
  );
}
