import { useChargeUnit } from '@varanda/api';
import { ChargeUnitBody } from '@varanda/api/validation';
import { ListGroup } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { FormScreen } from '@/components/form/FormScreen';
import { FormMoney, FormSwitch, FormText } from '@/components/form/fields';
import { FormDate, FormUnit } from '@/components/form/pickers';
import { useAppForm } from '@/components/form/useAppForm';
import { useCondo } from '@/session/AccountProvider';
import { getDefaultDueDate } from './defaults';
import { t } from './messages';

export function UnitChargeScreen() {
  const condoId = useCondo().id;
  const { unitId } = useLocalSearchParams<{ unitId?: string }>();
  const form = useAppForm(ChargeUnitBody, {
    unitId,
    description: '',
    dueDate: getDefaultDueDate(),
  });
  const { control } = form;
  const charge = useChargeUnit({
    mutation: { onSuccess: ({ chargeIds }) => router.replace(`/charges/${chargeIds[0]}`) },
  });
  return (
    <FormScreen
      title={t('chargeUnit')}
      form={form}
      mutation={charge}
      submitLabel={t('issueCharge')}
      onSubmit={(data) => charge.mutate({ condoId, data })}
    >
      <FormMoney control={control} name="amountCents" label={t('amount')} large />
      <FormUnit control={control} name="unitId" />
      <FormText
        control={control}
        name="description"
        label={t('description')}
        placeholder={t('chargePlaceholder')}
      />
      <FormDate control={control} name="dueDate" label={t('dueDate')} />
      <ListGroup>
        <FormSwitch
          control={control}
          name="isOwnerOnly"
          icon="key"
          title={t('ownerOnly')}
          subtitle={t('ownerOnlyText')}
        />
      </ListGroup>
    </FormScreen>
  );
}
