import DateTimePicker from '@react-native-community/datetimepicker';
import { Button, useColors } from '@varanda/ui';
import { useState } from 'react';
import { Platform } from 'react-native';
import { AppSheet } from '@/components/sheets';
import { tCommon } from '@/i18n/common';
import { localeTag } from '@/i18n/messages';
import type { DatePickerProps } from '../services';

/** Android shows its own dialog. On iOS the picker is a view, so it goes in a sheet. */
export function NativeDatePicker({ title, onPick, onClose, ...picker }: DatePickerProps) {
  const [draft, setDraft] = useState(picker.value);
  const colors = useColors();
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...picker}
        value={draft}
        is24Hour
        onValueChange={(_, value) => onPick(value)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <AppSheet isOpen title={title} onClose={onClose}>
      <DateTimePicker
        {...picker}
        value={draft}
        display={picker.mode === 'date' ? 'inline' : 'spinner'}
        locale={localeTag}
        accentColor={colors.primary}
        onValueChange={(_, value) => setDraft(value)}
      />
      <Button label={tCommon('done')} onPress={() => onPick(draft)} />
    </AppSheet>
  );
}
