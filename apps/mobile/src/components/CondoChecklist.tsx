import { Avatar, ListGroup, ListRow } from '@varanda/ui';
import { defineMessages } from '@/i18n/messages';

const t = defineMessages({ allCondos: ['All {{count}} condos', 'Todos os {{count}} condomínios'] });

interface CondoChecklistProps {
  condos: { id: string; name: string; subtitle?: string }[];
  selectedIds: string[];
  onChange: (ids: string[]) => void;
}

/** Selects the condos of a bulk action. */
export function CondoChecklist({ condos, selectedIds, onChange }: CondoChecklistProps) {
  const isAllSelected = condos.every(({ id }) => selectedIds.includes(id));
  const toggleCondo = (id: string) =>
    onChange(
      selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
    );
  return (
    <ListGroup>
      {condos.length > 1 && (
        <ListRow
          icon="business"
          tone="neutral"
          title={t('allCondos', { count: condos.length })}
          isChecked={isAllSelected}
          isMultiple
          onPress={() => onChange(isAllSelected ? [] : condos.map(({ id }) => id))}
        />
      )}
      {condos.map(({ id, name, subtitle }) => (
        <ListRow
          key={id}
          leading={<Avatar name={name} />}
          title={name}
          subtitle={subtitle}
          isChecked={selectedIds.includes(id)}
          isMultiple
          onPress={() => toggleCondo(id)}
        />
      ))}
    </ListGroup>
  );
}
