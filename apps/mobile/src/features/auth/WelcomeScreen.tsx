import { useRequestCode } from '@varanda/api';
import { RequestCodeBody } from '@varanda/api/validation';
import { Column, Text } from '@varanda/ui';
import { Redirect, router } from 'expo-router';
import { FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { language } from '@/i18n/messages';
import { useSession } from '@/session/SessionProvider';
import { BuildingIllustration } from './BuildingIllustration';
import { t } from './messages';

export function WelcomeScreen() {
  const { token } = useSession();
  const form = useAppForm(RequestCodeBody, { email: '', language });
  const requestCode = useRequestCode();
  const submit = form.handleSubmit((data) =>
    requestCode.mutate(
      { data },
      { onSuccess: () => router.replace({ pathname: '/verify', params: { email: data.email } }) },
    ),
  );

  if (token) return <Redirect href="/" />;
  return (
    <Screen
      title="Varanda"
      isTab
      isForm
      footer={<SubmitButton label={t('sendCode')} mutation={requestCode} onPress={submit} />}
    >
      <BuildingIllustration />
      <Column gap="sm">
        <Text variant="title">{t('headline')}</Text>
        <Text color="textMuted">{t('tagline')}</Text>
      </Column>
      <FormText
        control={form.control}
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        placeholder={t('emailPlaceholder')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}
