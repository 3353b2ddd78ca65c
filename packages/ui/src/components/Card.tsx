import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme';
import { radius, type Spacing, spacing } from '../tokens';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** `summary` and `savings` are dark in both schemes; use `onSummary` colours on them. */
  variant?: 'surface' | 'summary' | 'savings';
  gap?: Spacing;
  /** Lets an image reach the card's edges. */
  flush?: boolean;
  onPress?: () => void;
}

export function Card({ children, variant = 'surface', gap = 'md', flush, onPress }: CardProps) {
  const styles = useStyles();
  const style = [styles.card, styles[variant], flush && styles.flush, { gap: spacing[gap] }];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable role="link" style={style} onPress={onPress}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: radius.card, padding: spacing.lg },
  flush: { padding: 0, overflow: 'hidden' },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  summary: { backgroundColor: colors.summary, padding: spacing.xl },
  savings: { backgroundColor: colors.savings, padding: spacing.xl },
}));
