import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, useIsLargeText } from '../theme';
import { radius, spacing, type Tone } from '../tokens';
import { Icon, type IconName, IconTile } from './Icon';
import { Column, Divider, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** A bold figure on the right, above `trailing`. */
  value?: string;
  trailing?: ReactNode;
  /** Keeps a switch or icon on the right at large text, when `value` and `trailing` move below. */
  isTrailingFixed?: boolean;
  /** Extra content under the subtitle. */
  children?: ReactNode;
  /** Makes the row one of a set of radio buttons. */
  isChecked?: boolean;
  /** With `isChecked`, makes it a checkbox. */
  isMultiple?: boolean;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, value, trailing, ...props }: ListRowProps) {
  const styles = useStyles();
  const { isChecked } = props;
  const isChoice = isChecked !== undefined;
  const choiceRole = props.isMultiple ? 'checkbox' : 'radio';
  const Container = props.onPress ? Touchable : View;
  const isLargeText = useIsLargeText();
  const hasEnd = Boolean(value || trailing);
  const isEndBelow = isLargeText && !props.isTrailingFixed;
  const isEndBeside = hasEnd && !isEndBelow;
  const end = (
    <>
      {value ? (
        <Text variant="label" numeric>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  return (
    <Container
      style={styles.row}
      role={isChoice ? choiceRole : undefined}
      aria-checked={isChecked}
      {...(props.onPress && { onPress: () => props.onPress?.() })}
    >
      {props.leading ?? (icon && <IconTile icon={icon} tone={props.tone} />)}
      <Column gap="none" fill>
        <Text variant="label" numberOfLines={isLargeText ? undefined : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {props.children}
        {hasEnd && isEndBelow && (
          <Row gap="sm" wrap style={styles.below}>
            {end}
          </Row>
        )}
      </Column>
      {isEndBeside && (
        <Column gap="xs" align="flex-end" style={styles.end}>
          {end}
        </Column>
      )}
      {isChoice && (
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isChecked ? 'primary' : 'textMuted'}
        />
      )}
      {props.onPress && !hasEnd && !isChoice && (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </Container>
  );
}

interface GroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card of rows. Virtualized lists draw these one at a time. */
export function GroupItem({ isFirst, isLast, children }: GroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

/** A card of rows separated by dividers. */
export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <GroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 56,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  below: { marginTop: spacing.xs },
  end: { maxWidth: '50%' },
  slice: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    paddingTop: spacing.xs,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    paddingBottom: spacing.xs,
  },
}));
