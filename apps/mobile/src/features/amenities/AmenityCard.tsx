import type { AmenityDetail } from '@varanda/api';
import { Badge, Card, Column, IconTile, Row, spacing, Text } from '@varanda/ui';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { getThumbnailSource } from '@/components/files/sources';
import { joinParts } from '@/i18n/format';
import { formatFee, formatOpeningHours, KIND_TILES } from './display';
import { t } from './messages';

export function AmenityBadges({ amenity }: { amenity: AmenityDetail }) {
  return (
    <Row gap="xs" wrap>
      <Badge label={formatFee(amenity.feeCents)} />
      {amenity.archivedAt ? (
        <Badge icon="archive" label={t('archived')} />
      ) : (
        <Badge
          tone={amenity.needsApproval ? 'warning' : 'success'}
          label={t(amenity.needsApproval ? 'needsApproval' : 'confirmsAtOnce')}
        />
      )}
    </Row>
  );
}

export function AmenityCard({ amenity }: { amenity: AmenityDetail }) {
  const photo = amenity.archivedAt ? null : amenity.photo;
  return (
    <Card flush gap="none" onPress={() => router.push(`/amenities/${amenity.id}`)}>
      {photo && (
        <Image source={getThumbnailSource(photo)} recyclingKey={photo.id} style={styles.photo} />
      )}
      <Row style={styles.body}>
        {!photo && <IconTile {...KIND_TILES[amenity.kind]} size={52} />}
        <Column gap="sm" fill>
          <Column gap="none">
            <Text variant="subheading">{amenity.name}</Text>
            <Text variant="caption" color="textMuted">
              {joinParts(amenity.location, formatOpeningHours(amenity))}
            </Text>
          </Column>
          <AmenityBadges amenity={amenity} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 2.5 },
  body: { padding: spacing.lg },
});
