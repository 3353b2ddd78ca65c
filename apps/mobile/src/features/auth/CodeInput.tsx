import {
  createStyles,
  fonts,
  maxFontScale,
  radius,
  spacing,
  typography,
  useColors,
} from '@varanda/ui';
import { useRef } from 'react';
import OtpTextInput from 'react-native-otp-textinput';
import { t } from './messages';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  initialCode: string;
  onChange: (code: string) => void;
}

export function CodeInput({ initialCode, onChange }: CodeInputProps) {
  const styles = useStyles();
  const colors = useColors();
  const input = useRef<OtpTextInput>(null);
  const typedLength = useRef(initialCode.length);

  function changeCode(code: string) {
    typedLength.current = code.length;
    onChange(code);
  }

  // The library throws on Backspace in a cell that follows an untouched one.
  function moveFocusToFirstEmptyCell() {
    const cells = input.current?.inputs ?? [];
    const focusedIndex = cells.findIndex((cell) => cell.isFocused());
    if (focusedIndex > typedLength.current) cells[typedLength.current]?.focus();
  }

  // A pasted or auto-filled code arrives whole in one cell, and is spread over all of them.
  function spreadPastedCode(text: string) {
    if (text.length > 1) input.current?.setValue(text.slice(-CODE_LENGTH), text.length > 2);
  }

  return (
    <OtpTextInput
      ref={input}
      inputCount={CODE_LENGTH}
      defaultValue={initialCode}
      maxLength={CODE_LENGTH + 1}
      handleTextChange={changeCode}
      onFocus={() => requestAnimationFrame(moveFocusToFirstEmptyCell)}
      maxFontSizeMultiplier={maxFontScale.control}
      handleCellTextChange={spreadPastedCode}
      autoFocus={!initialCode}
      selectTextOnFocus
      keyboardType="number-pad"
      autoComplete="one-time-code"
      aria-label={t('code')}
      tintColor={colors.primary}
      offTintColor={colors.border}
      containerStyle={styles.row}
      textInputStyle={styles.cell}
    />
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: spacing.sm },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 60,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.extraBold,
    fontSize: typography.title.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
