import { useProposeSavingIdea } from '@varanda/api';
import { ProposeSavingIdeaBody } from '@varanda/api/validation';
import { Callout } from '@varanda/ui';
import { FormScreen } from '@/components/form/FormScreen';
import { FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { goBack } from '@/components/ScreenHeader';
import { FormCategory } from '@/features/spending/FormCategory';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

export function NewIdeaScreen() {
  const condoId = useCondo().id;
  const form = useAppForm(ProposeSavingIdeaBody, { title: '', text: '' });
  const propose = useProposeSavingIdea({ mutation: { onSuccess: goBack } });
  return (
    <FormScreen
      title={t('proposeIdea')}
      form={form}
      mutation={propose}
      submitLabel={t('sendIdea')}
      onSubmit={(data) => propose.mutate({ condoId, data })}
    >
      <Callout tone="info" icon="bulb" text={t('ideaHint')} />
      <FormText
        control={form.control}
        name="title"
        label={t('title')}
        placeholder={t('titlePlaceholder')}
      />
      <FormCategory control={form.control} name="category" />
      <FormText
        control={form.control}
        name="text"
        label={t('details')}
        placeholder={tCommon('optional')}
        multiline
      />
    </FormScreen>
  );
}
