import type { Person } from '@varanda/api';
import { Row, Text } from '@varanda/ui';
import { PersonAvatar } from '@/components/PersonAvatar';
import { formatAge, joinParts } from '@/i18n/format';

export function Byline({ person, timestamp }: { person: Person; timestamp?: string }) {
  return (
    <Row gap="sm">
      <PersonAvatar person={person} size={28} />
      <Text variant="caption" color="textMuted" fill>
        {joinParts(person.name, timestamp && formatAge(timestamp))}
      </Text>
    </Row>
  );
}
