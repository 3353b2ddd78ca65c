import { useSignOutOtherDevices } from '@varanda/api';
import { Field, ListGroup, ListRow } from '@varanda/ui';
import { FormScreen } from '@/components/form/FormScreen';
import { goBack } from '@/components/ScreenHeader';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { showSuccessToast } from '@/components/toast';
import { tCommon } from '@/i18n/common';
import { useAccount } from '@/session/AccountProvider';
import { t } from './messages';
import { ProfileFields, useProfileForm } from './ProfileFields';

function SignOutOthersRow() {
  const sheet = useSheet();
  const signOutOthers = useSignOutOtherDevices({
    mutation: {
      onSuccess() {
        sheet.onClose();
        showSuccessToast(t('signedOutOthers'));
      },
    },
  });
  return (
    <>
      <ListRow
        icon="phone-portrait"
        tone="neutral"
        title={t('signOutOthers')}
        subtitle={t('signOutOthersText')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet}
        title={t('signOutOthers')}
        text={t('signOutOthersWarning')}
        confirmLabel={t('signOutOthersConfirm')}
        mutation={signOutOthers}
        onConfirm={() => signOutOthers.mutate()}
      />
    </>
  );
}

export function ProfileScreen() {
  const { profile } = useAccount();
  const { form, mutation } = useProfileForm();
  return (
    <FormScreen
      title={t('profile')}
      form={form}
      mutation={mutation}
      submitLabel={tCommon('save')}
      onSubmit={(data) => mutation.mutate({ data }, { onSuccess: goBack })}
    >
      <ProfileFields form={form} />
      <Field label={t('security')} hint={profile.email}>
        <ListGroup>
          <SignOutOthersRow />
        </ListGroup>
      </Field>
    </FormScreen>
  );
}
