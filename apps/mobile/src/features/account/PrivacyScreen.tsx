import { useDeleteAccount } from '@varanda/api';
import { Button, Card, IconTile, type IconTileProps, Row, Text } from '@varanda/ui';
import type { ReactNode } from 'react';
import { useShareFile } from '@/components/files/transfers';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { SKIP_REFETCH } from '@/data/queryClient';
import { useAccount } from '@/session/AccountProvider';
import { useSession } from '@/session/SessionProvider';
import { t } from './messages';

function TopicCard({
  title,
  text,
  children,
  ...tile
}: IconTileProps & { title: string; text: string; children: ReactNode }) {
  return (
    <Card>
      <Row>
        <IconTile {...tile} />
        <Text variant="subheading">{title}</Text>
      </Row>
      <Text color="textMuted">{text}</Text>
      {children}
    </Card>
  );
}

function ExportButton({ label, path, name }: { label: string; path: string; name: string }) {
  const shareFile = useShareFile();
  return (
    <SubmitButton
      variant="soft"
      icon="download-outline"
      label={label}
      mutation={shareFile}
      onPress={() => shareFile.mutate({ path, fileName: `${name}.zip` })}
    />
  );
}

export function PrivacyScreen() {
  const { profile, condo } = useAccount();
  const { endSession } = useSession();
  const sheet = useSheet();
  const deleteAccount = useDeleteAccount({
    mutation: { ...SKIP_REFETCH.mutation, onSuccess: endSession },
  });
  return (
    <Screen title={t('privacy')}>
      <TopicCard icon="person" tone="info" title={t('myData')} text={t('myDataText')}>
        <ExportButton label={t('exportMyData')} path="/me/export.zip" name={profile.name} />
      </TopicCard>
      {condo?.isManager && (
        <TopicCard icon="business" tone="success" title={condo.name} text={t('condoDataText')}>
          <ExportButton
            label={t('exportCondo')}
            path={`/condos/${condo.id}/export.zip`}
            name={condo.name}
          />
        </TopicCard>
      )}
      <TopicCard icon="trash" tone="danger" title={t('deleteTitle')} text={t('deleteText')}>
        <Button
          variant="danger"
          icon="alert-circle"
          label={t('deleteAccount')}
          onPress={sheet.open}
        />
      </TopicCard>
      <ConfirmSheet
        {...sheet}
        title={t('deleteQuestion', { email: profile.email })}
        text={t('deleteWarning')}
        confirmLabel={t('deleteForGood')}
        isDestructive
        mutation={deleteAccount}
        onConfirm={() => deleteAccount.mutate()}
      />
    </Screen>
  );
}
