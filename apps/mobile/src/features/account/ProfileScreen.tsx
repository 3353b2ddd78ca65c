import { useSignOutOtherDevices } from '@varanda/api';
import { Field, ListGroup, ListRow } from '@varanda/ui';
import { FormScreen } from '@/components/form/FormScreen';
import { goBack } from '@/components/ScreenHeader';
import { showSuccessToast } from '@/components/toast';
import { tCommon } from '@/i18n/common';
import { useAccount } from '@/session/AccountProvider';
import { t } from './messages';
import { ProfileFields, useProfileForm } from './ProfileFields';

export function ProfileScreen() {
  const { profile } = useAccount();
  const { form, mutation } = useProfileForm();
  const signOutOthers = useSignOutOtherDevices({
    mutation: { onSuccess: () => showSuccessToast(t('signedOutOthers')) },
  });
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
          <ListRow
            icon="phone-portrait"
            tone="neutral"
            title={t('signOutOthers')}
            subtitle={t('signOutOthersText')}
            onPress={() => signOutOthers.mutate()}
          />
        </ListGroup>
      </Field>
    </FormScreen>
  );
}
