import { type MapPin, useGetRequestMapCenter } from '@varanda/api';
import { Button, Field, Row, radius, spacing, Text } from '@varanda/ui';
import { StyleSheet, View } from 'react-native';
import { AppSheet, useSheet } from '@/components/sheets';
import { tCommon } from '@/i18n/common';
import { useServices } from '@/platform/services';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

export function PinPreview({ pin }: { pin: MapPin }) {
  const { LocationMap } = useServices();
  return (
    <View style={[styles.frame, styles.preview]}>
      <LocationMap key={`${pin.latitude},${pin.longitude}`} label={t('map')} pin={pin} />
    </View>
  );
}

interface PinFieldProps {
  value: MapPin | null;
  onChange: (pin: MapPin | null) => void;
}

/** The pin is placed in a sheet, where dragging the map does not scroll the form. */
export function PinField({ value, onChange }: PinFieldProps) {
  const { LocationMap } = useServices();
  const sheet = useSheet();
  const center = useGetRequestMapCenter(useCondo().id).data?.pin;
  const button = { variant: 'secondary', compact: true, fill: true } as const;
  return (
    <Field label={t('map')} hint={tCommon('optional')}>
      {value && !sheet.isOpen && <PinPreview pin={value} />}
      <Row gap="sm" stack>
        <Button
          {...button}
          icon="location-outline"
          label={t(value ? 'movePin' : 'addPin')}
          onPress={sheet.open}
        />
        {value && <Button {...button} label={tCommon('remove')} onPress={() => onChange(null)} />}
      </Row>
      <AppSheet {...sheet} title={t('addPin')} hasList>
        <Text color="textMuted">{t('pinHint')}</Text>
        <View style={[styles.frame, styles.picker]}>
          <LocationMap label={t('map')} pin={value} center={center} onPick={onChange} />
        </View>
        <View style={styles.done}>
          <Button label={tCommon('done')} onPress={sheet.onClose} />
        </View>
      </AppSheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.input, overflow: 'hidden' },
  preview: { height: 140, pointerEvents: 'none' },
  picker: { flex: 1 },
  done: { paddingBottom: spacing.xl },
});
