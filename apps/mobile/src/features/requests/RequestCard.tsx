import type { RequestLine } from '@varanda/api';
import { Badge, Card, Column, Icon, type IconName, IconTile, Row, radius, Text } from '@varanda/ui';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { getThumbnailSource } from '@/components/files/sources';
import { formatAge, joinParts } from '@/i18n/format';
import { CATEGORY_TILES, getStatusBadge } from './display';
import { t } from './messages';

function Counter({ icon, count, label }: { icon: IconName; count: number; label: string }) {
  if (count === 0) return null;
  return (
    <Row gap="xs" accessible aria-label={label}>
      <Icon name={icon} size={16} color="textMuted" />
      <Text variant="captionBold" color="textMuted">
        {count}
      </Text>
    </Row>
  );
}

export function RequestCard({ request }: { request: RequestLine }) {
  const { photo, supporterCount, commentCount } = request;
  return (
    <Card onPress={() => router.push(`/requests/${request.id}`)}>
      <Row>
        <IconTile {...CATEGORY_TILES[request.category]} />
        <Column gap="none" fill>
          <Text variant="subheading" numberOfLines={2}>
            {request.location}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinParts(t(`${request.category}_category`), formatAge(request.createdAt))}
          </Text>
        </Column>
        {photo && (
          <Image source={getThumbnailSource(photo)} recyclingKey={photo.id} style={styles.photo} />
        )}
      </Row>
      <Text numberOfLines={2}>{request.excerpt}</Text>
      <Row>
        <Row gap="xs" fill wrap>
          <Badge {...getStatusBadge(request.status)} />
          {request.unitLabel && <Badge icon="lock-closed" label={request.unitLabel} />}
        </Row>
        <Counter
          icon="people-outline"
          count={supporterCount}
          label={t('supporterCount', { count: supporterCount })}
        />
        <Counter
          icon="chatbubble-outline"
          count={commentCount}
          label={t('commentCount', { count: commentCount })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: 44, height: 44, borderRadius: radius.tile } });
