import { type UnitAccount, useGetUnitAccount, useMakeAgreement } from '@varanda/api';
import { MakeAgreementBody } from '@varanda/api/validation';
import { Callout } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { FormScreen } from '@/components/form/FormScreen';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryScreen } from '@/components/QueryScreen';
import { goBack } from '@/components/ScreenHeader';
import { formatMoney } from '@/i18n/format';
import { getDefaultDueDate } from './defaults';
import { InstallmentFields } from './InstallmentFields';
import { t } from './messages';

const PlanForm = MakeAgreementBody.omit({ chargeIds: true });

function AgreementForm({ unit }: { unit: UnitAccount }) {
  const { negotiableChargeIds: chargeIds, negotiableCents: totalCents } = unit;
  const form = useAppForm(PlanForm, {
    totalCents,
    installmentCount: 3,
    firstDueDate: getDefaultDueDate(),
  });
  const agree = useMakeAgreement({ mutation: { onSuccess: goBack } });
  return (
    <FormScreen
      title={t('agreementTitle')}
      form={form}
      mutation={agree}
      submitLabel={t('makeAgreement')}
      onSubmit={(plan) => agree.mutate({ unitId: unit.id, data: { ...plan, chargeIds } })}
    >
      <Callout
        tone="info"
        text={t('agreementText', {
          count: chargeIds.length,
          unit: unit.label,
          amount: formatMoney(totalCents),
        })}
      />
      <InstallmentFields control={form.control} />
    </FormScreen>
  );
}

export function AgreementScreen() {
  const query = useGetUnitAccount(useLocalSearchParams<{ unitId: string }>().unitId);
  return (
    <QueryScreen title={t('agreementTitle')} query={query}>
      {(unit) => <AgreementForm key={unit.negotiableCents} unit={unit} />}
    </QueryScreen>
  );
}
