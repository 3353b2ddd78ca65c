import {
  type ListingStatus,
  type ProviderDetail,
  useGetProvider,
  useListProviderReviewsInfinite,
  useSetProviderListing,
} from '@varanda/api';
import { Button, type IconName, Section } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { PhotoGrid } from '@/components/files/PhotoGrid';
import { PagedList } from '@/components/PagedList';
import { QueryScreen } from '@/components/QueryScreen';
import { ScreenFrame } from '@/components/Screen';
import { ActionMenu } from '@/components/sheets';
import { showSuccessToast } from '@/components/toast';
import { PAGED } from '@/data/queryClient';
import { tCommon } from '@/i18n/common';
import { useAccount, useCondo } from '@/session/AccountProvider';
import { t, tQuote } from './messages';
import { ListingBadges, ProfileCard } from './ProviderCards';
import { NO_REVIEWS, RatingCard, ReviewRow } from './Ratings';

function ListingMenu({ provider: { id, user, listingStatus } }: { provider: ProviderDetail }) {
  const condoId = useCondo().id;
  const setListing = useSetProviderListing({
    mutation: { onSuccess: () => showSuccessToast(tCommon('saved')) },
  });
  const buildAction = (label: string, icon: IconName, status: ListingStatus) => ({
    label,
    icon,
    onPress: () => setListing.mutate({ condoId, providerId: id, data: { status } }),
  });
  return (
    <ActionMenu
      title={user.name}
      actions={[
        listingStatus === 'listed' && buildAction(t('vet'), 'shield-checkmark', 'vetted'),
        listingStatus === 'vetted' && buildAction(t('unvet'), 'shield-outline', 'listed'),
        listingStatus === 'hidden'
          ? buildAction(t('unhide'), 'eye', 'listed')
          : buildAction(t('hide'), 'eye-off', 'hidden'),
      ]}
    />
  );
}

export function ProviderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const condo = useCondo();
  const userId = useAccount().profile.id;
  const query = useGetProvider(condo.id, id);
  const reviews = useListProviderReviewsInfinite(condo.id, id, {}, PAGED);
  const openRequestForm = () => router.push(`/quotes/new?providerId=${id}`);
  return (
    <QueryScreen title={t('provider')} query={query} skeleton="summary">
      {(provider) => (
        <ScreenFrame
          title={t('provider')}
          actions={condo.isManager && <ListingMenu provider={provider} />}
          footer={
            provider.listingStatus !== 'hidden' &&
            provider.user.id !== userId && (
              <Button label={tQuote('ask')} onPress={openRequestForm} />
            )
          }
        >
          <PagedList
            query={reviews}
            header={
              <>
                <ProfileCard provider={provider}>
                  <ListingBadges {...provider} />
                </ProfileCard>
                <PhotoGrid photos={provider.photos} />
                <Section title={t('reviews')}>
                  <RatingCard provider={provider} />
                </Section>
              </>
            }
            renderItem={(review) => <ReviewRow review={review} />}
            empty={NO_REVIEWS}
          />
        </ScreenFrame>
      )}
    </QueryScreen>
  );
}
