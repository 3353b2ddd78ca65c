import { type CondoDetail, useGetCondo, useRegenerateInviteCode } from '@varanda/api';
import { Button, Card, Column, Row, Text } from '@varanda/ui';
import { setStringAsync } from 'expo-clipboard';
import { QrCode } from '@/components/QrCode';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { showSuccessToast } from '@/components/toast';
import { getShareLink } from '@/data/http';
import { tCommon } from '@/i18n/common';
import { useServices } from '@/platform/services';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

function Invite({ condo }: { condo: CondoDetail }) {
  const { files } = useServices();
  const sheet = useSheet();
  const regenerate = useRegenerateInviteCode({ mutation: { onSuccess: sheet.onClose } });
  const code = condo.inviteCode ?? '';
  const link = getShareLink(`/join?code=${code}`);

  async function copyCode() {
    await setStringAsync(code);
    showSuccessToast(tCommon('copied'));
  }

  return (
    <Screen
      title={t('inviteTitle')}
      footer={
        <Button
          label={t('shareInvite')}
          icon="share-outline"
          onPress={() => files.shareText(t('inviteMessage', { name: condo.name, code, link }))}
        />
      }
    >
      <Card gap="lg">
        <Column gap="xs">
          <Text variant="heading" align="center">
            {condo.name}
          </Text>
          <Text color="textMuted" align="center">
            {t('inviteText')}
          </Text>
        </Column>
        <QrCode value={link} label={t('inviteQr')} />
        <Column gap="none" align="center">
          <Text variant="caption" color="textMuted">
            {t('inviteCode')}
          </Text>
          <Text variant="amount" selectable testID="invite-code">
            {code}
          </Text>
        </Column>
      </Card>
      <Row stack>
        <Button
          fill
          variant="secondary"
          icon="copy-outline"
          label={t('copyCode')}
          onPress={copyCode}
        />
        <Button fill variant="secondary" icon="refresh" label={t('newCode')} onPress={sheet.open} />
      </Row>
      <ConfirmSheet
        {...sheet}
        title={t('newCodeTitle')}
        text={t('newCodeText', { code })}
        confirmLabel={t('replaceCode')}
        mutation={regenerate}
        onConfirm={() => regenerate.mutate({ condoId: condo.id })}
      />
    </Screen>
  );
}

export function InviteScreen() {
  const query = useGetCondo(useCondo().id);
  return (
    <QueryScreen title={t('inviteTitle')} query={query} skeleton="summary">
      {(condo) => <Invite condo={condo} />}
    </QueryScreen>
  );
}
