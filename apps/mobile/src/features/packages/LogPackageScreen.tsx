import { useLogPackage } from '@varanda/api';
import { LogPackageBody } from '@varanda/api/validation';
import { ChipGroup, Column } from '@varanda/ui';
import { FormAttachments } from '@/components/files/AttachmentField';
import { FormScreen } from '@/components/form/FormScreen';
import { FormText, useField } from '@/components/form/fields';
import { FormUnit } from '@/components/form/pickers';
import { useAppForm } from '@/components/form/useAppForm';
import { goBack } from '@/components/ScreenHeader';
import { showSuccessToast } from '@/components/toast';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

const CARRIERS = ['Correios', 'Mercado Livre', 'Amazon', 'Shopee', 'Magalu', 'Jadlog'].map(
  (name) => ({ value: name, label: name }),
);

export function LogPackageScreen() {
  const condoId = useCondo().id;
  const form = useAppForm(LogPackageBody, { carrier: '', note: '' });
  const { control } = form;
  const carrier = useField({ control, name: 'carrier' });
  const log = useLogPackage({
    mutation: {
      onSuccess({ unitLabel }) {
        showSuccessToast(t('logged', { unit: unitLabel }));
        goBack();
      },
    },
  });
  return (
    <FormScreen
      title={t('logTitle')}
      form={form}
      mutation={log}
      submitLabel={t('logAndNotify')}
      onSubmit={(data) => log.mutate({ condoId, data })}
    >
      <FormUnit control={control} name="unitId" />
      <Column gap="sm">
        <FormText
          control={control}
          name="carrier"
          label={t('carrier')}
          placeholder={t('carrierPlaceholder')}
        />
        <ChipGroup wrap options={CARRIERS} value={carrier.value} onChange={carrier.onChange} />
      </Column>
      <FormAttachments
        control={control}
        name="photoId"
        label={t('photo')}
        hint={tCommon('optional')}
        maxCount={1}
      />
      <FormText
        control={control}
        name="note"
        label={t('note')}
        hint={tCommon('optional')}
        placeholder={t('notePlaceholder')}
      />
    </FormScreen>
  );
}
