import { type AuditArea, useListAuditEntriesInfinite } from '@varanda/api';
import { ChipGroup, ListRow, Text } from '@varanda/ui';
import { useState } from 'react';
import { PagedList } from '@/components/PagedList';
import { PersonAvatar } from '@/components/PersonAvatar';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { tCommon } from '@/i18n/common';
import { formatDate } from '@/i18n/format';
import { defineMessages } from '@/i18n/messages';
import { useCondo } from '@/session/AccountProvider';

const t = defineMessages({
  title: ['Audit log', 'Registro de atividades'],
  money: ['Money', 'Finanças'],
  members: ['Members', 'Membros'],
  settings: ['Settings', 'Ajustes'],
  empty: ['Nothing recorded yet', 'Nada registrado ainda'],
  emptyText: [
    'Changes to money, members and settings are listed here, with who made them.',
    'Alterações em finanças, membros e ajustes ficam aqui, com quem as fez.',
  ],
});

const AREAS = [
  { value: undefined, label: tCommon('all') },
  ...(['money', 'members', 'settings'] as const).map((value) => ({ value, label: t(value) })),
];

export function AuditScreen() {
  const { id, timeZone } = useCondo();
  const [area, setArea] = useState<AuditArea>();
  const query = useListAuditEntriesInfinite(id, { area }, PAGED);
  return (
    <ScreenFrame title={t('title')} isWide>
      <PagedList
        query={query}
        header={<ChipGroup options={AREAS} value={area} onChange={setArea} />}
        renderItem={({ actor, subject, summary, createdAt }) => (
          <ListRow
            leading={<PersonAvatar person={actor} />}
            title={actor.name}
            subtitle={formatDate(createdAt, 'dateTime', timeZone)}
          >
            <Text>{subject ? `${summary}: ${subject.name}` : summary}</Text>
          </ListRow>
        )}
        empty={{ icon: 'time', title: t('empty'), text: t('emptyText') }}
      />
    </ScreenFrame>
  );
}
