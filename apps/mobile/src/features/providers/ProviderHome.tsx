import { useGetOwnProvider, useListOwnReviewsInfinite } from '@varanda/api';
import { Button, Card, ListGroup, ListRow, Row, Section, Stat, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { PhotoGrid } from '@/components/files/PhotoGrid';
import { PagedList } from '@/components/PagedList';
import { Screen, ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { SignOutRow } from '@/features/account/SignOutRow';
import { InboxButton } from '@/features/notifications/InboxButton';
import { formatNumber } from '@/i18n/format';
import { useAccount } from '@/session/AccountProvider';
import { t, tQuote } from './messages';
import { ProfileCard } from './ProviderCards';
import { QuoteList } from './QuoteList';
import { NO_REVIEWS, RatingCard, ReviewRow } from './Ratings';

function WorkSummary() {
  const own = useGetOwnProvider().data;
  if (!own) return null;
  return (
    <Card variant="summary">
      <Row gap="sm" align="baseline">
        <Text variant="amount" color="onSummary" numeric>
          {formatNumber(own.requestedCount)}
        </Text>
        <Text color="onSummaryMuted">{tQuote('toAnswer', { count: own.requestedCount })}</Text>
      </Row>
      <Row>
        <Stat color="onSummary" label={tQuote('toDo')} value={formatNumber(own.acceptedCount)} />
        <Stat color="onSummary" label={tQuote('done')} value={formatNumber(own.completedCount)} />
        <Stat
          color="onSummary"
          label={tQuote('rating')}
          value={own.profile?.ratingCount ? formatNumber(own.profile.ratingAvg, 1, 1) : '–'}
        />
      </Row>
    </Card>
  );
}

export function ProviderQuotesTab() {
  const eyebrow = { label: useAccount().profile.name };
  return (
    <ScreenFrame title={tQuote('quotes')} isTab eyebrow={eyebrow} actions={<InboxButton />}>
      <QuoteList party="provider" header={<WorkSummary />} emptyText={tQuote('noQuotesProvider')} />
    </ScreenFrame>
  );
}

export function AccountRows() {
  const { condo } = useAccount();
  return (
    <Section title={t('account')}>
      <ListGroup>
        {condo && (
          <ListRow icon="business" title={t('myCondo')} onPress={() => router.push('/feed')} />
        )}
        <ListRow icon="person" title={t('nameAndPhoto')} onPress={() => router.push('/profile')} />
        <ListRow
          icon="notifications"
          tone="warning"
          title={t('notificationSettings')}
          onPress={() => router.push('/notifications/settings')}
        />
        <ListRow
          icon="lock-closed"
          tone="info"
          title={t('privacy')}
          onPress={() => router.push('/privacy')}
        />
        <SignOutRow />
      </ListGroup>
    </Section>
  );
}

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
      <AccountRows />
    </Screen>
  );
}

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
