import type { RequestEventLine } from '@varanda/api';
import { Column, IconTile, Row, spacing, Text } from '@varanda/ui';
import { StyleSheet } from 'react-native';
import { PersonAvatar } from '@/components/PersonAvatar';
import { formatDate, joinParts } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { STATUS_TILES, type Tile } from './display';
import { t } from './messages';

const MARKER_SIZE = 32;

function describeChange({
  kind,
  status,
  actor,
  assignee,
}: RequestEventLine): Tile & { title: string } {
  if (status) {
    return { ...STATUS_TILES[status], title: t(actor ? `event_${status}` : 'event_autoClosed') };
  }
  if (kind === 'assignment') {
    const title = assignee ? t('event_assigned', { name: assignee.name }) : t('event_unassigned');
    return { icon: 'person', tone: 'neutral', title };
  }
  return { icon: 'flag', tone: 'warning', title: t('event_filing') };
}

export function TimelineEntry({ event }: { event: RequestEventLine }) {
  const { timeZone } = useCondo();
  const commenter = event.kind === 'comment' ? event.actor : null;
  const { title, ...tile } = describeChange(event);
  const time = formatDate(event.createdAt, 'dayTime', timeZone);
  return (
    <Row align="flex-start" style={styles.entry}>
      {commenter ? (
        <PersonAvatar person={commenter} size={MARKER_SIZE} />
      ) : (
        <IconTile {...tile} size={MARKER_SIZE} />
      )}
      <Column gap="xs" fill>
        <Column gap="none">
          <Text variant="label">{commenter?.name ?? title}</Text>
          <Text variant="caption" color="textMuted">
            {joinParts(!commenter && event.actor?.name, time)}
          </Text>
        </Column>
        {event.text && <Text selectable>{event.text}</Text>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ entry: { paddingVertical: spacing.md } });
