import type { PostComment } from '@varanda/api';
import { Column, Row, Text } from '@varanda/ui';
import type { ReactNode } from 'react';
import { PersonAvatar } from '@/components/PersonAvatar';
import { tCommon } from '@/i18n/common';
import { formatAge, joinParts } from '@/i18n/format';

/** A resident is described by unit, and everyone else by role. */
export function describeAuthor({ authorRole, authorUnit }: PostComment): string | null {
  return authorRole && authorRole !== 'resident' ? tCommon(`role_${authorRole}`) : authorUnit;
}

export function AuthorLine({ item, menu }: { item: PostComment; menu?: ReactNode }) {
  return (
    <Row>
      <PersonAvatar person={item.author} />
      <Column gap="none" fill>
        <Text variant="label" numberOfLines={2}>
          {item.author.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinParts(describeAuthor(item), formatAge(item.createdAt))}
        </Text>
      </Column>
      {menu}
    </Row>
  );
}
