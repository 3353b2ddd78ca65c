import { Button } from '@varanda/ui';
import { format, isValid, parse } from 'date-fns';
import { useState } from 'react';
import { AppSheet } from '../src/components/sheets';
import { tCommon } from '../src/i18n/common';
import type { DatePickerProps } from '../src/platform/services';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function PreviewDatePicker({ title, mode, value, ...props }: DatePickerProps) {
  const formatValue = (date?: Date) => date && format(date, PATTERNS[mode]);
  const [text, setText] = useState(formatValue(value) ?? '');
  const picked = parse(text, PATTERNS[mode], value);
  return (
    <AppSheet isOpen title={title} onClose={props.onClose}>
      <input
        data-testid="date-picker"
        type={mode}
        value={text}
        min={formatValue(props.minimumDate)}
        max={formatValue(props.maximumDate)}
        onChange={(event) => setText(event.target.value)}
        style={{ font: '18px system-ui', padding: 14 }}
      />
      <Button
        label={tCommon('done')}
        disabled={!isValid(picked)}
        onPress={() => props.onPick(picked)}
      />
    </AppSheet>
  );
}
