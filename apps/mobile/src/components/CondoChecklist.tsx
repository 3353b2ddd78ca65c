import { Avatar, ListGroup, ListRow, type ListRowProps } from '@varanda/ui';
import type { ReactElement, ReactNode } from 'react';
import { defineMessages } from '@/i18n/messages';
import { toggleValue } from './form/toggleValue';
import { VirtualList } from './PagedList';

const t = defineMessages({ allCondos: ['All {{count}} condos', 'Todos os {{count}} condomínios'] });

interface CondoChecklistProps {
  condos: { id: string; name: string; subtitle?: string }[];
  selectedIds: string[];
  onChange: (ids: string[]) => void;
}

type ChecklistRow = ListRowProps & { id: string };

function buildRows({ condos, selectedIds, onChange }: CondoChecklistProps): ChecklistRow[] {
  const isAllSelected = condos.every(({ id }) => selectedIds.includes(id));
  const allRow: ChecklistRow = {
    id: 'all',
    icon: 'business',
    tone: 'neutral',
    title: t('allCondos', { count: condos.length }),
    isChecked: isAllSelected,
    onPress: () => onChange(isAllSelected ? [] : condos.map(({ id }) => id)),
  };
  const condoRows = condos.map(({ id, name, subtitle }) => ({
    id,
    leading: <Avatar name={name} />,
    title: name,
    subtitle,
    isChecked: selectedIds.includes(id),
    onPress: () => onChange(toggleValue(selectedIds, id)),
  }));
  return condos.length > 1 ? [allRow, ...condoRows] : condoRows;
}

function renderRow({ id, ...row }: ChecklistRow) {
  return <ListRow key={id} {...row} isMultiple />;
}

/** Selects the condos of a bulk action, as a field of a form. */
export function CondoChecklist(props: CondoChecklistProps) {
  return <ListGroup>{buildRows(props).map(renderRow)}</ListGroup>;
}

/** Selects the condos of a bulk action, as the content of a `ScreenFrame`. */
export function VirtualCondoChecklist({
  header,
  footer,
  ...checklist
}: CondoChecklistProps & { header: ReactNode; footer: ReactElement }) {
  return (
    <VirtualList
      items={buildRows(checklist)}
      getKey={({ id }) => id}
      renderItem={renderRow}
      header={header}
      footer={footer}
    />
  );
}
