import type { ProviderLine, ProviderProfile } from '@varanda/api';
import { Badge, Card, Column, Icon, Row, Text } from '@varanda/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PersonAvatar } from '@/components/PersonAvatar';
import { formatCategories } from './display';
import { t } from './messages';
import { RatingLine } from './Ratings';

function ProviderIdentity({ provider }: { provider: ProviderLine | ProviderProfile }) {
  return (
    <Row>
      <PersonAvatar person={provider.user} size={56} />
      <Column gap="none" fill>
        <Text variant="subheading" numberOfLines={2}>
          {provider.user.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatCategories(provider.categories)}
        </Text>
        <RatingLine {...provider} />
      </Column>
    </Row>
  );
}

export function ListingBadges({ listingStatus, condoJobCount: count }: ProviderLine) {
  if (listingStatus === 'listed' && count === 0) return null;
  return (
    <Row gap="xs" wrap>
      {listingStatus === 'vetted' && (
        <Badge tone="success" icon="shield-checkmark" label={t('vetted')} />
      )}
      {listingStatus === 'hidden' && <Badge tone="warning" icon="eye-off" label={t('hidden')} />}
      {count > 0 && <Badge icon="business" label={t('jobCount', { count })} />}
    </Row>
  );
}

export function DirectoryCard({ provider }: { provider: ProviderLine }) {
  return (
    <Card onPress={() => router.push(`/providers/${provider.id}`)}>
      <ProviderIdentity provider={provider} />
      <Text color="textMuted" numberOfLines={2}>
        {provider.description}
      </Text>
      <ListingBadges {...provider} />
    </Card>
  );
}

export function ProfileCard(props: { provider: ProviderProfile; children: ReactNode }) {
  const { provider, children } = props;
  return (
    <Card>
      <ProviderIdentity provider={provider} />
      <Text>{provider.description}</Text>
      <Row gap="xs">
        <Icon name="location" size={14} color="textMuted" />
        <Text variant="caption" color="textMuted">
          {provider.servesCities.map(({ name, state }) => `${name}/${state}`).join(', ')}
        </Text>
      </Row>
      {children}
    </Card>
  );
}
