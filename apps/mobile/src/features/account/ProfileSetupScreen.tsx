import type { AccountRole } from '@varanda/api';
import { ListGroup } from '@varanda/ui';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { tCommon } from '@/i18n/common';
import { useAccount } from '@/session/AccountProvider';
import { saveEntryLink, takeEntryLink } from '@/session/entryLink';
import { t } from './messages';
import { ProfileFields, useProfileForm } from './ProfileFields';
import { SignOutRow } from './SignOutRow';

/** The homes of companies and providers start with their own set-up. */
const FIRST_ROUTES: Partial<Record<AccountRole, string>> = {
  resident: '/join',
  manager: '/condos/new',
};

export function ProfileSetupScreen() {
  const { profile } = useAccount();
  const { form, mutation } = useProfileForm();
  const submit = form.handleSubmit((data) => {
    const firstRoute = FIRST_ROUTES[data.roleDefault ?? 'resident'] ?? '/';
    mutation.mutate({ data }, { onSuccess: () => saveEntryLink(takeEntryLink() ?? firstRoute) });
  });
  return (
    <Screen
      title={t('setupTitle')}
      eyebrow={{ label: profile.email }}
      isTab
      isForm
      footer={<SubmitButton label={tCommon('continue')} mutation={mutation} onPress={submit} />}
    >
      <ProfileFields form={form} />
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
}
