import { useCreateCompany } from '@varanda/api';
import { CreateCompanyBody } from '@varanda/api/validation';
import { Callout } from '@varanda/ui';
import { router } from 'expo-router';
import { FormScreen } from '@/components/form/FormScreen';
import { FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { t } from './messages';

export function NewCompanyScreen() {
  const form = useAppForm(CreateCompanyBody, { name: '', taxId: '' });
  const create = useCreateCompany({ mutation: { onSuccess: () => router.dismissTo('/company') } });
  return (
    <FormScreen
      title={t('createCompany')}
      form={form}
      mutation={create}
      submitLabel={t('createCompany')}
      onSubmit={(data) => create.mutate({ data })}
    >
      <Callout tone="info" icon="business" text={t('createCompanyText')} />
      <FormText
        control={form.control}
        name="name"
        label={t('companyName')}
        autoCapitalize="words"
      />
      <FormText
        control={form.control}
        name="taxId"
        label={t('taxId')}
        hint={t('taxIdHint')}
        placeholder="00.000.000/0000-00"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
