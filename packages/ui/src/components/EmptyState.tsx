import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../theme';
import { spacing, type Tone } from '../tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

/** The icon stands in the arch of a balcony. */
function BalconyIllustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={160} height={128} viewBox="0 0 160 128">
        <Circle cx={128} cy={26} r={13} fill={colors.warningTint} />
        <Circle cx={22} cy={58} r={6} fill={colors.infoTint} />
        <Path d="M38 122V50a42 42 0 0 1 84 0v72z" fill={colors[`${tone}Tint`]} />
        <Path
          d="M28 94h104M22 122h116M40 94v28M60 94v28M80 94v28M100 94v28M120 94v28"
          stroke={colors[tone]}
          strokeWidth={3.5}
          strokeLinecap="round"
          opacity={0.45}
        />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={40} color={tone} />
      </View>
    </View>
  );
}

export function EmptyState({ icon, title, text, tone, action, children }: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <BalconyIllustration icon={icon} tone={tone ?? 'primary'} />
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {text ? (
          <Text color="textMuted" align="center">
            {text}
          </Text>
        ) : null}
      </Column>
      {action && (
        <View style={styles.action}>
          <Button variant="soft" {...action} />
        </View>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxxl },
  text: { maxWidth: 320 },
  action: { minWidth: 160, maxWidth: '100%' },
  icon: { position: 'absolute', top: 38, left: 0, right: 0, alignItems: 'center' },
});
