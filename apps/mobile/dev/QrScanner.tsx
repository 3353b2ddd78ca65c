import { Button, Card, TextField } from '@varanda/ui';
import { useState } from 'react';
import type { QrScannerProps } from '../src/platform/services';

/** Stands in for the camera: type what the QR code holds. */
export function PreviewQrScanner({ onScan, onUnavailable }: QrScannerProps) {
  const [text, setText] = useState('');
  return (
    <Card>
      <TextField label="QR content" value={text} onChangeText={setText} />
      <Button label="Simulate scan" onPress={() => onScan(text)} />
      <Button label="Refuse camera" variant="secondary" onPress={onUnavailable} />
    </Card>
  );
}
