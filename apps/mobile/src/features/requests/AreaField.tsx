import { useListUnits } from '@varanda/api';
import { ChipGroup, Field, type Option } from '@varanda/ui';
import { SelectField } from '@/components/form/pickers';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

const COMMON_AREA: Option<string> = { value: '', label: t('commonArea'), icon: 'business' };

interface AreaFieldProps {
  /** Null for a common area. */
  unitId: string | null;
  onChange: (unitId: string | null) => void;
}

/** A common area or a unit: any unit for a manager, and otherwise one of the user's own. */
export function AreaField({ unitId, onChange }: AreaFieldProps) {
  const { id, isManager, units: ownUnits } = useCondo();
  const allUnits = useListUnits(id, { query: { enabled: isManager } }).data?.items;
  const units = isManager && allUnits ? allUnits : ownUnits;
  const field = { label: t('area'), hint: t(unitId ? 'privateHint' : 'publicHint') };
  const choice = {
    options: [
      COMMON_AREA,
      ...units.map((unit) => ({
        value: unit.id,
        label: t('unit', { unit: unit.label }),
        icon: 'lock-closed' as const,
      })),
    ],
    value: unitId ?? COMMON_AREA.value,
    onChange: (value: string) => onChange(value === COMMON_AREA.value ? null : value),
  };
  if (isManager) return <SelectField {...field} {...choice} searchLabel={tCommon('findUnit')} />;
  return (
    <Field {...field}>
      <ChipGroup wrap {...choice} />
    </Field>
  );
}
