import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../announcements';
import { useColors } from '../theme';
import { radius, spacing, type Tone } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'sparkles',
  success: 'checkmark-circle',
  warning: 'warning',
  info: 'information-circle',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

interface CalloutProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

export function Callout({ text, title, tone = 'neutral', icon }: CalloutProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  useAnnouncement(tone === 'danger' ? [title, text].filter(Boolean).join('. ') : undefined);
  return (
    <Row
      gap="sm"
      align="flex-start"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
      <Column gap="none" fill>
        <Text variant="label" color={tone}>
          {title ?? text}
        </Text>
        {title ? <Text color={tone}>{text}</Text> : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ callout: { padding: spacing.md, borderRadius: radius.input } });
