import { useCreateCompanyCondo } from '@varanda/api';
import { CondoWizard, useShowNewCondo } from '@/features/condos/CreateCondoScreen';
import type { CompanyProps } from './requireCompany';

export function NewCondoScreen({ company }: CompanyProps) {
  const create = useCreateCompanyCondo({ mutation: { onSuccess: useShowNewCondo() } });
  return (
    <CondoWizard
      mutation={create}
      onSubmit={(data) => create.mutate({ companyId: company.id, data })}
    />
  );
}
