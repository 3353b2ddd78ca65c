import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Button, useColors } from '@varanda/ui';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { AppSheet } from '@/components/sheets';
import { tCommon } from '@/i18n/common';
import { localeTag } from '@/i18n/messages';
import type { DatePickerProps } from '../services';

/** Opens the dialog once. The component API reopens it, losing the selection, on every render. */
function DatePickerDialog({ title: _, onPick, onClose, ...picker }: DatePickerProps) {
  const pickValue = useEffectEvent(onPick);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...picker,
      is24Hour: true,
      onValueChange: (_event, value) => pickValue(value),
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(picker.mode);
  }, [picker.mode]);
  return null;
}

function DatePickerSheet({ title, onPick, onClose, ...picker }: DatePickerProps) {
  const [draft, setDraft] = useState(picker.value);
  const colors = useColors();
  return (
    <AppSheet isOpen title={title} onClose={onClose}>
      <DateTimePicker
        {...picker}
        value={draft}
        display={picker.mode === 'date' ? 'inline' : 'spinner'}
        locale={localeTag}
        accentColor={colors.primary}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, value) => setDraft(value)}
      />
      <Button label={tCommon('done')} onPress={() => onPick(draft)} />
    </AppSheet>
  );
}

/** Android shows its own dialog. On iOS the picker is a view, so it goes in a sheet. */
export const NativeDatePicker = Platform.OS === 'android' ? DatePickerDialog : DatePickerSheet;
