import { Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { useChangeAnnouncement } from '../announcements';
import { useColors } from '../theme';
import { type ColorName, maxFontScale, type TextVariant, typography } from '../tokens';

/** Type that is already large grows less, as it does on iOS and Android. */
const DISPLAY_VARIANTS: TextVariant[] = ['amount', 'title', 'heading'];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the free width of a `Row`. */
  fill?: boolean;
  /** Uses tabular figures, for amounts. */
  numeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  fill,
  numeric,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  // A native Text ignores `aria-live`, and iOS has no live regions.
  useChangeAnnouncement(props['aria-live'] && Children.toArray(props.children).join(''));
  return (
    <NativeText
      maxFontSizeMultiplier={
        maxFontScale[DISPLAY_VARIANTS.includes(variant) ? 'display' : 'content']
      }
      style={[
        typography[variant],
        styles.base,
        { color: colors[color], textAlign: align },
        fill && styles.fill,
        numeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

/** A headline amount. `value` is formatted money, whose cents are set smaller. */
export function Amount({ value, color = 'text' }: { value: string; color?: ColorName }) {
  const [, whole = value, cents] = /^(.*)([.,]\d\d)$/.exec(value) ?? [];
  return (
    <Text variant="amount" color={color} numeric numberOfLines={1} adjustsFontSizeToFit>
      {whole}
      {cents && (
        <Text variant="heading" color={color === 'text' ? 'textMuted' : color}>
          {cents}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  fill: { flex: 1 },
  numeric: { fontVariant: ['tabular-nums'] },
});
