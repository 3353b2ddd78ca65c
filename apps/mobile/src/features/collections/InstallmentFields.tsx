import { issueLevyBodyInstallmentCountMax } from '@varanda/api/validation';
import { Field, Row, Stepper, Text } from '@varanda/ui';
import type { Path } from 'react-hook-form';
import { type Binding, FormMoney, useField } from '@/components/form/fields';
import { FormDate } from '@/components/form/pickers';
import { tCommon } from '@/i18n/common';
import { formatMoney } from '@/i18n/format';
import { t } from './messages';

type InstallmentPlan = { totalCents: number; installmentCount: number; firstDueDate: string };

export function InstallmentFields<Values extends InstallmentPlan>({
  control,
}: Pick<Binding<Values>, 'control'>) {
  const bindField = (name: keyof InstallmentPlan) => ({ control, name: name as Path<Values> });
  const totalCents = Number(useField(bindField('totalCents')).value ?? 0);
  const countField = useField(bindField('installmentCount'));
  const count = Number(countField.value);
  const amount = formatMoney(Math.floor(totalCents / count));
  return (
    <>
      <FormMoney {...bindField('totalCents')} label={t('total')} large />
      <Field label={t('installments')}>
        <Row stack>
          <Stepper
            value={count}
            onChange={countField.onChange}
            min={1}
            max={issueLevyBodyInstallmentCountMax}
            decreaseLabel={tCommon('decrease')}
            increaseLabel={tCommon('increase')}
          />
          <Text color="textMuted" fill>
            {count > 1
              ? t(totalCents % count ? 'unevenInstallments' : 'evenInstallments', { count, amount })
              : t('singleInstallment')}
          </Text>
        </Row>
      </Field>
      <FormDate {...bindField('firstDueDate')} label={t('firstDueDate')} />
    </>
  );
}
