import { useGetOwnProvider } from '@varanda/api';
import { Button, Section } from '@varanda/ui';
import { router } from 'expo-router';
import { PhotoGrid } from '@/components/files/PhotoGrid';
import { Screen } from '@/components/Screen';
import { InboxButton } from '@/features/notifications/InboxButton';
import { AccountSection } from './AccountSection';
import { t } from './messages';
import { ProfileCard } from './ProviderCards';
import { RatingCard } from './Ratings';

export function ProviderProfileTab() {
  const profile = useGetOwnProvider().data?.profile;
  if (!profile) return null;
  return (
    <Screen title={t('profile')} isTab actions={<InboxButton />}>
      <ProfileCard provider={profile}>
        <Button
          compact
          variant="soft"
          icon="create-outline"
          label={t('editProfile')}
          onPress={() => router.push('/own-provider/edit')}
        />
      </ProfileCard>
      <PhotoGrid photos={profile.photos} />
      {profile.ratingCount > 0 && (
        <Section
          title={t('reviews')}
          action={{ label: t('readReviews'), onPress: () => router.push('/own-provider/reviews') }}
        >
          <RatingCard provider={profile} />
        </Section>
      )}
      <AccountSection />
    </Screen>
  );
}
