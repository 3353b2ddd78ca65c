import { Children } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { createStyles, useIsLargeText } from '../theme';
import { type Spacing, spacing } from '../tokens';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  fill?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, style, ...props }: LayoutProps) {
  const layout = {
    rowGap: spacing[gap],
    columnGap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fill && styles.fill, style]} {...props} />;
}

interface RowProps extends LayoutProps {
  wrap?: boolean;
  /** At large text, gives each child a line of its own. For stats, buttons and fields side by side. */
  stack?: boolean;
}

function StackableRow({ children, ...props }: LayoutProps) {
  if (!useIsLargeText()) return <Row {...props}>{children}</Row>;
  return (
    <Column {...props} gap="sm" align="stretch">
      {Children.map(children, (child) => child && <Row>{child}</Row>)}
    </Column>
  );
}

export function Row({ gap = 'md', align = 'center', wrap, stack, style, ...props }: RowProps) {
  if (stack) return <StackableRow gap={gap} align={align} style={style} {...props} />;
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
