import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../theme';
import { sizes, spacing } from '../tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap="xs" style={!children && styles.bare}>
      <Row wrap={useIsLargeText()} justify="space-between" style={styles.header}>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        {action && (
          <Touchable style={styles.action} onPress={() => action.onPress()}>
            <Text variant="label" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children && <Column>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Heads a virtualized list, which adds its own gap.
  bare: { marginBottom: -spacing.sm },
  header: { minHeight: sizes.touchTarget, rowGap: 0, alignContent: 'center' },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
