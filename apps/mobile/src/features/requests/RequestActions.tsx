import {
  type RequestDetail,
  type RequestStatus,
  useAddRequestSupport,
  useChangeRequestStatus,
  useRemoveRequestSupport,
} from '@varanda/api';
import { ChangeRequestStatusBody } from '@varanda/api/validation';
import { Button, Row } from '@varanda/ui';
import { FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { SubmitButton } from '@/components/SubmitButton';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { showSuccessToast } from '@/components/toast';
import { tCommon } from '@/i18n/common';
import { t } from './messages';

function StatusButton({ requestId, status }: { requestId: string; status: RequestStatus }) {
  const sheet = useSheet();
  const { control, handleSubmit } = useAppForm(ChangeRequestStatusBody, { status });
  const change = useChangeRequestStatus({ mutation: { onSuccess: sheet.onClose } });
  const label = t(`action_${status}`);
  return (
    <>
      <Button
        label={label}
        variant={status === 'open' ? 'secondary' : 'primary'}
        fill
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet}
        title={label}
        text={t(`consequence_${status}`)}
        confirmLabel={label}
        mutation={change}
        onConfirm={handleSubmit(({ note }) =>
          change.mutate({ requestId, data: { status, note: note || null } }),
        )}
      >
        <FormText
          control={control}
          name="note"
          label={t('note')}
          hint={tCommon('optional')}
          multiline
          nullable
        />
      </ConfirmSheet>
    </>
  );
}

function SupportButton({ request: { id, isSupported } }: { request: RequestDetail }) {
  const add = useAddRequestSupport({
    mutation: { onSuccess: () => showSuccessToast(t('meTooAdded')) },
  });
  const remove = useRemoveRequestSupport();
  const mutation = isSupported ? remove : add;
  return (
    <SubmitButton
      label={t(isSupported ? 'undoMeToo' : 'meToo')}
      icon={isSupported ? undefined : 'hand-left'}
      variant={isSupported ? 'secondary' : 'primary'}
      mutation={mutation}
      onPress={() => mutation.mutate({ requestId: id })}
    />
  );
}

/** The status changes that the user may make, or else "Me too". */
export function RequestActions({ request }: { request: RequestDetail }) {
  if (request.nextStatuses.length === 0) {
    return request.canSupport ? <SupportButton request={request} /> : null;
  }
  return (
    <Row gap="sm" align="stretch" stack>
      {[...request.nextStatuses].reverse().map((status) => (
        <StatusButton key={status} requestId={request.id} status={status} />
      ))}
    </Row>
  );
}
