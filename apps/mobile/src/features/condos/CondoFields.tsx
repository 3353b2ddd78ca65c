import { State } from '@varanda/api';
import type { UpdateCondoBody } from '@varanda/api/validation';
import type { z } from 'zod';
import { type Binding, FormText } from '@/components/form/fields';
import { FormSelect } from '@/components/form/pickers';
import { t } from './messages';

const STATE_NAMES: Record<State, string> = {
  AC: 'Acre',
  AL: 'Alagoas',
  AM: 'Amazonas',
  AP: 'Amapá',
  BA: 'Bahia',
  CE: 'Ceará',
  DF: 'Distrito Federal',
  ES: 'Espírito Santo',
  GO: 'Goiás',
  MA: 'Maranhão',
  MG: 'Minas Gerais',
  MS: 'Mato Grosso do Sul',
  MT: 'Mato Grosso',
  PA: 'Pará',
  PB: 'Paraíba',
  PE: 'Pernambuco',
  PI: 'Piauí',
  PR: 'Paraná',
  RJ: 'Rio de Janeiro',
  RN: 'Rio Grande do Norte',
  RO: 'Rondônia',
  RR: 'Roraima',
  RS: 'Rio Grande do Sul',
  SC: 'Santa Catarina',
  SE: 'Sergipe',
  SP: 'São Paulo',
  TO: 'Tocantins',
};
const STATES = Object.values(State)
  .map((value) => ({
    value,
    label: `${STATE_NAMES[value]} (${value})`,
  }))
  .sort((first, second) => first.label.localeCompare(second.label, 'pt-BR'));

export function CondoFields({
  control,
}: Pick<Binding<z.input<typeof UpdateCondoBody>>, 'control'>) {
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t('condoName')}
        placeholder={t('condoNameExample')}
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="city"
        label={t('city')}
        placeholder={t('cityExample')}
        autoCapitalize="words"
      />
      <FormSelect control={control} name="state" label={t('state')} options={STATES} />
    </>
  );
}
