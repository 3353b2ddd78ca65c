import { useBroadcastNotice } from '@varanda/api';
import { BroadcastNoticeBody } from '@varanda/api/validation';
import { Field, ListGroup } from '@varanda/ui';
import { useWatch } from 'react-hook-form';
import { CondoChecklist } from '@/components/CondoChecklist';
import { FormAttachments } from '@/components/files/AttachmentField';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSwitch, FormText, useField } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { goBack } from '@/components/ScreenHeader';
import { showSuccessToast } from '@/components/toast';
import { useAccount } from '@/session/AccountProvider';
import { t } from './messages';

/** Someone who manages several condos chooses which of them get the notice. */
export function NewNoticeScreen() {
  const { condos, condo } = useAccount();
  const managedCondos = condos.filter(({ isManager }) => isManager);
  const form = useAppForm(BroadcastNoticeBody, {
    title: '',
    text: '',
    condoIds: condo?.isManager ? [condo.id] : [],
  });
  const { control } = form;
  const condoIds = useWatch({ control, name: 'condoIds' });
  const { onChange, error } = useField({ control, name: 'condoIds' });
  const publish = useBroadcastNotice({
    mutation: {
      onSuccess() {
        showSuccessToast(t('published'));
        goBack();
      },
    },
  });
  return (
    <FormScreen
      title={t('newNotice')}
      form={form}
      mutation={publish}
      submitLabel={t('publish', { count: condoIds.length })}
      onSubmit={(data) => publish.mutate({ data })}
    >
      <FormText
        control={control}
        name="title"
        label={t('noticeTitle')}
        placeholder={t('noticeTitleExample')}
      />
      <FormText
        control={control}
        name="text"
        label={t('noticeText')}
        placeholder={t('noticeTextHint')}
        multiline
      />
      <ListGroup>
        <FormSwitch
          control={control}
          name="urgent"
          icon="alert-circle"
          tone="danger"
          title={t('urgent')}
          subtitle={t('urgentText')}
        />
        <FormSwitch
          control={control}
          name="pinned"
          icon="pin"
          tone="info"
          title={t('pinned')}
          subtitle={t('pinnedText')}
        />
      </ListGroup>
      <FormAttachments
        control={control}
        name="photoIds"
        label={t('photos')}
        hint={t('photosHint')}
      />
      {(managedCondos.length > 1 || !condo?.isManager) && (
        <Field label={t('sendTo')} error={error}>
          <CondoChecklist condos={managedCondos} selectedIds={condoIds} onChange={onChange} />
        </Field>
      )}
    </FormScreen>
  );
}
