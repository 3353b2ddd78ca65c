import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../announcements';
import { createStyles, useColors } from '../theme';
import { fonts, maxFontScale, radius, sizes, spacing, typography } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label, any control, and the control's error or hint. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const note = error ?? hint;
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      {children}
      {note ? (
        <Row gap="xs" role={error ? 'alert' : undefined}>
          {error ? <Icon name="alert-circle" size={14} color="danger" /> : null}
          <Text variant="caption" color={error ? 'danger' : 'textMuted'}>
            {note}
          </Text>
        </Row>
      ) : null}
    </Column>
  );
}

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  /** Sets the value in large type, for the amount or code that a form is about. */
  large?: boolean;
}

/** A bare text box. Give it an `aria-label`, or use `TextField`. */
export function Input({ hasError, large, style, onFocus, onBlur, ...props }: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={large ? maxFontScale.display : maxFontScale.content}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.box,
        styles.value,
        props.multiline && styles.multiline,
        large && styles.large,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({ label, hint, error, ...input }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        {...input}
      />
    </Field>
  );
}

interface PickerFieldProps extends FieldProps {
  value: string | undefined;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({ value, placeholder, icon, onPress, ...field }: PickerFieldProps) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${value ?? placeholder}`}
        style={[styles.box, styles.inline, Boolean(field.error) && styles.invalid]}
        onPress={onPress}
      >
        <Text color={value ? 'text' : 'textMuted'} fill>
          {value ?? placeholder}
        </Text>
        <Icon name={icon ?? 'chevron-down'} size={18} color="textMuted" />
      </Touchable>
    </Field>
  );
}

export function SearchField({ label, ...input }: { label: string } & TextInputProps) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.search}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().textMuted}
        maxFontSizeMultiplier={maxFontScale.content}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        style={[styles.value, styles.searchInput]}
        {...input}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: {
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: typography.subheading.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, paddingVertical: spacing.md, textAlignVertical: 'top' },
  large: { minHeight: 68, fontFamily: fonts.extraBold, fontSize: typography.title.fontSize },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
    backgroundColor: colors.neutralTint,
  },
  searchInput: { flex: 1, minWidth: 0, minHeight: 46 },
}));
