import { useRedeemPickupCode } from '@varanda/api';
import {
  Button,
  Callout,
  Column,
  EmptyState,
  playSuccessHaptic,
  Text,
  TextField,
} from '@varanda/ui';
import { useState } from 'react';
import { PhotoGrid } from '@/components/files/PhotoGrid';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { joinParts } from '@/i18n/format';
import { useServices } from '@/platform/services';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

export function PickupScreen() {
  const { QrScanner } = useServices();
  const condoId = useCondo().id;
  const [code, setCode] = useState('');
  const [isCameraRefused, setIsCameraRefused] = useState(false);
  const redeem = useRedeemPickupCode({ mutation: { onSuccess: playSuccessHaptic } });

  function submitCode(text: string) {
    if (redeem.isPending || !text.trim()) return;
    setCode(text);
    redeem.mutate({ condoId, data: { code: text } });
  }

  function startNextPickup() {
    setCode('');
    redeem.reset();
  }

  if (redeem.isSuccess) {
    const { unitLabel, carrier, note, photo } = redeem.data;
    return (
      <Screen
        title={t('pickup')}
        footer={<Button icon="qr-code" label={t('scanNext')} onPress={startNextPickup} />}
      >
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={t('handOver', { unit: unitLabel })}
          text={joinParts(carrier, note)}
        />
        {photo && <PhotoGrid photos={[photo]} />}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('pickup')}
      isForm
      footer={
        <SubmitButton
          label={t('confirmPickup')}
          mutation={redeem}
          disabled={!code.trim()}
          onPress={() => submitCode(code)}
        />
      }
    >
      {isCameraRefused ? (
        <Callout tone="info" icon="camera" text={t('cameraRefused')} />
      ) : (
        <Column>
          <Text color="textMuted" align="center">
            {t('scanHint')}
          </Text>
          <QrScanner onScan={submitCode} onUnavailable={() => setIsCameraRefused(true)} />
        </Column>
      )}
      <TextField
        label={t('pickupCode')}
        hint={t('pickupCodeHint')}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => submitCode(code)}
        large
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
