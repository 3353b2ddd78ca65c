import { useRequestCode, useVerifyCode } from '@varanda/api';
import { Button, Column, IconTile, Text } from '@varanda/ui';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { showSuccessToast } from '@/components/toast';
import { language } from '@/i18n/messages';
import { useSession } from '@/session/SessionProvider';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { t } from './messages';

/** A magic link opens this screen with its `code` filled in. */
export function VerifyScreen() {
  const { email = '', code: linkCode = '' } = useLocalSearchParams<Record<string, string>>();
  const { token, startSession } = useSession();
  const [code, setCode] = useState(linkCode);
  const verify = useVerifyCode({ mutation: { onSuccess: (result) => startSession(result.token) } });
  const resend = useRequestCode({ mutation: { onSuccess: () => showSuccessToast(t('resent')) } });

  function changeCode(value: string) {
    setCode(value);
    const isNew = value !== verify.variables?.data.code;
    if (value.length === CODE_LENGTH && isNew)
      verify.mutate({ data: { email, code: value, language } });
  }

  const submitLinkCode = useEffectEvent((value: string) => !token && changeCode(value));
  useEffect(() => void submitLinkCode(linkCode), [linkCode]);

  if (token) return <Redirect href="/" />;
  return (
    <Screen
      title=""
      isForm
      onBack={() => router.replace('/welcome')}
      footer={
        <SubmitButton
          label={t('signIn')}
          mutation={verify}
          disabled={code.length < CODE_LENGTH}
          onPress={() => verify.mutate({ data: { email, code, language } })}
        />
      }
    >
      <Column align="center">
        <IconTile icon="mail-unread" size={72} />
        <Text variant="title" role="heading" align="center">
          {t('checkMail')}
        </Text>
        <Text color="textMuted" align="center">
          {t('codeSentTo', { email })}
        </Text>
      </Column>
      <CodeInput key={linkCode} initialCode={linkCode} onChange={changeCode} />
      <Button
        variant="plain"
        label={t('resend')}
        isBusy={resend.isPending}
        onPress={() => resend.mutate({ data: { email, language } })}
      />
    </Screen>
  );
}
