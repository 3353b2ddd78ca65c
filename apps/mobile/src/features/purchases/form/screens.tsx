import {
  useEditGroupPurchase,
  useGetGroupPurchase,
  useGetPurchaseProposal,
  useOpenGroupPurchase,
} from '@varanda/api';
import { router, useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '@/components/QueryScreen';
import { goBack } from '@/components/ScreenHeader';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { t } from '../messages';
import { PurchaseRoute } from '../PurchaseRoute';
import { type PurchaseDraft, PurchaseForm } from './PurchaseForm';

function NewPurchaseForm({ draft }: { draft: PurchaseDraft }) {
  const condoId = useCondo().id;
  const open = useOpenGroupPurchase({
    mutation: { onSuccess: ({ id }) => router.replace(`/purchases/${id}`) },
  });
  return (
    <PurchaseForm
      title={t('newPurchase')}
      submitLabel={t('publish')}
      draft={draft}
      notice={t('openHint')}
      mutation={open}
      onSubmit={(data) => open.mutate({ condoId, data })}
    />
  );
}

function ProposalBasedForm({ proposalId }: { proposalId: string }) {
  const query = useGetPurchaseProposal(proposalId);
  return (
    <QueryScreen title={t('newPurchase')} query={query}>
      {({ title, description, totalQty }) => (
        <NewPurchaseForm draft={{ proposalId, title, description, minQty: totalQty || 1 }} />
      )}
    </QueryScreen>
  );
}

function TemplateBasedForm({ templateId }: { templateId: string }) {
  const query = useGetGroupPurchase(templateId);
  return (
    <QueryScreen title={t('newPurchase')} query={query}>
      {(template) => <NewPurchaseForm draft={{ ...template, templateId, deadline: undefined }} />}
    </QueryScreen>
  );
}

export function NewPurchaseScreen() {
  const { proposalId, templateId } = useLocalSearchParams<{
    proposalId?: string;
    templateId?: string;
  }>();
  if (proposalId) return <ProposalBasedForm proposalId={proposalId} />;
  if (templateId) return <TemplateBasedForm templateId={templateId} />;
  return <NewPurchaseForm draft={{}} />;
}

export function EditPurchaseScreen() {
  const edit = useEditGroupPurchase({ mutation: { onSuccess: goBack } });
  return (
    <PurchaseRoute title={t('editPurchase')}>
      {(purchase) => (
        <PurchaseForm
          title={t('editPurchase')}
          submitLabel={tCommon('save')}
          draft={purchase}
          notice={purchase.committedQty > 0 ? t('editWarning') : undefined}
          mutation={edit}
          onSubmit={(data) => edit.mutate({ purchaseId: purchase.id, data })}
        />
      )}
    </PurchaseRoute>
  );
}
