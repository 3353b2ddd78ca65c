import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { createStyles } from '../theme';
import { type Spacing, spacing } from '../tokens';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  fill?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, style, ...props }: LayoutProps) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, style]} {...props} />;
}

export function Row({
  gap = 'md',
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }) {
  return (
    <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

export function Divider() {
  return <View style={useDividerStyles().line} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

const useDividerStyles = createStyles((colors) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
