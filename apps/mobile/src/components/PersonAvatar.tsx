import type { Person } from '@varanda/api';
import { Avatar } from '@varanda/ui';
import { getThumbnailSource } from './files/sources';

export function PersonAvatar({ person, size }: { person: Omit<Person, 'id'>; size?: number }) {
  const source = person.photo ? getThumbnailSource(person.photo) : undefined;
  return <Avatar name={person.name} source={source} size={size} />;
}
