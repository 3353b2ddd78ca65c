import { radius } from '@varanda/ui';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QrScannerProps } from '../services';

export function NativeQrScanner({ onScan, onUnavailable }: QrScannerProps) {
  const [permission] = useCameraPermissions({ request: true });
  const lastText = useRef<string>(null);
  const isRefused = permission?.status === 'denied';

  useEffect(() => {
    if (isRefused) onUnavailable();
  }, [isRefused, onUnavailable]);

  // The camera reports a code on every frame in which it is visible.
  function handleBarcode({ data }: { data: string }) {
    if (data === lastText.current) return;
    lastText.current = data;
    onScan(data);
  }

  return (
    <View style={styles.frame}>
      {permission?.granted && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleBarcode}
          onMountError={onUnavailable}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: radius.card, overflow: 'hidden' },
});
