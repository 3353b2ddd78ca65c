import { type LateFeeRatesOutput, useGetLateFeeRates, useSetLateFeeRates } from '@varanda/api';
import { SetLateFeeRatesBody } from '@varanda/api/validation';
import { Callout, TextField } from '@varanda/ui';
import type { z } from 'zod';
import { FormScreen } from '@/components/form/FormScreen';
import { type Binding, useField } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryScreen } from '@/components/QueryScreen';
import { goBack } from '@/components/ScreenHeader';
import { tCommon } from '@/i18n/common';
import { formatNumber } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

type RateFieldProps = Binding<z.input<typeof SetLateFeeRatesBody>> & {
  label: string;
  hint: string;
};

/** Holds basis points. Digits enter from the right, as in a money field. */
function RateField({ label, hint, ...binding }: RateFieldProps) {
  const { value = 0, onChange, error } = useField(binding);
  return (
    <TextField
      label={`${label} (%)`}
      hint={hint}
      error={error}
      large
      keyboardType="number-pad"
      maxLength={5}
      value={formatNumber(value / 100, 2, 2)}
      onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
    />
  );
}

function RatesForm({ rates }: { rates: LateFeeRatesOutput }) {
  const condoId = useCondo().id;
  const form = useAppForm(SetLateFeeRatesBody, rates);
  const save = useSetLateFeeRates({ mutation: { onSuccess: goBack } });
  return (
    <FormScreen
      title={t('lateFee')}
      form={form}
      mutation={save}
      submitLabel={tCommon('save')}
      onSubmit={(data) => save.mutate({ condoId, data })}
    >
      <RateField control={form.control} name="fineRate" label={t('fine')} hint={t('fineHint')} />
      <RateField
        control={form.control}
        name="monthlyInterestRate"
        label={t('interest')}
        hint={t('interestHint')}
      />
      <Callout title={t('ratesTitle')} text={t('ratesText')} />
    </FormScreen>
  );
}

export function LateFeesScreen() {
  const query = useGetLateFeeRates(useCondo().id);
  return (
    <QueryScreen title={t('lateFee')} query={query}>
      {(rates) => <RatesForm rates={rates} />}
    </QueryScreen>
  );
}
