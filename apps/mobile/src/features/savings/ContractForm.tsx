import {
  type ContractInput,
  useCreateContract,
  useGetContract,
  useUpdateContract,
} from '@varanda/api';
import { CreateContractBody } from '@varanda/api/validation';
import { useLocalSearchParams } from 'expo-router';
import { FormScreen } from '@/components/form/FormScreen';
import { FormMoney, FormText } from '@/components/form/fields';
import { FormDate } from '@/components/form/pickers';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryScreen } from '@/components/QueryScreen';
import { goBack } from '@/components/ScreenHeader';
import type { MutationState } from '@/components/SubmitButton';
import { FormCategory } from '@/features/spending/FormCategory';
import { tForm } from '@/features/spending/formMessages';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { tContract } from './contractMessages';

interface ContractFormProps {
  title: string;
  contract?: ContractInput;
  mutation: MutationState & { isSuccess: boolean };
  onSubmit: (values: ContractInput) => void;
}

function ContractForm({ contract, ...screen }: ContractFormProps) {
  const form = useAppForm(CreateContractBody, contract ?? { title: '', supplier: '' });
  const { control } = form;
  return (
    <FormScreen {...screen} form={form} submitLabel={tCommon('save')}>
      <FormText
        control={control}
        name="title"
        label={tContract('service')}
        placeholder={tContract('servicePlaceholder')}
      />
      <FormText
        control={control}
        name="supplier"
        label={tForm('supplier')}
        autoCapitalize="words"
      />
      <FormCategory control={control} name="category" />
      <FormMoney control={control} name="monthlyCents" label={tContract('monthlyAmount')} />
      <FormDate
        control={control}
        name="renewsOn"
        label={tContract('renewalDate')}
        hint={tContract('reminderText')}
        minimumDate={new Date()}
      />
    </FormScreen>
  );
}

export function NewContractScreen() {
  const condoId = useCondo().id;
  const create = useCreateContract({ mutation: { onSuccess: goBack } });
  return (
    <ContractForm
      title={tContract('addContract')}
      mutation={create}
      onSubmit={(data) => create.mutate({ condoId, data })}
    />
  );
}

export function EditContractScreen() {
  const contractId = useLocalSearchParams<{ id: string }>().id;
  const query = useGetContract(contractId);
  const update = useUpdateContract({ mutation: { onSuccess: goBack } });
  const title = tContract('editContract');
  return (
    <QueryScreen title={title} query={query}>
      {(contract) => (
        <ContractForm
          title={title}
          contract={contract}
          mutation={update}
          onSubmit={(data) => update.mutate({ contractId, data })}
        />
      )}
    </QueryScreen>
  );
}
