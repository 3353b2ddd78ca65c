import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
      <Row style={styles.header}>
        <Text variant="subheading" role="heading" fill>
          {title}
        </Text>
        {action && (
          <Touchable style={styles.header} onPress={() => action.onPress()}>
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
  header: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
