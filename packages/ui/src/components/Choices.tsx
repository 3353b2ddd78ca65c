import { ScrollView, View } from 'react-native';
import { playSelectionHaptic } from '../haptics';
import { createStyles } from '../theme';
import { maxFontScale, radius, sizes, spacing } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  /** Announces the chip as a checkbox. */
  isMultiple?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected, isMultiple, onPress }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'surface' : 'text';
  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selectedChip]}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Single-choice chips. They scroll sideways from screen edge to screen edge, unless they `wrap`. */
export function ChipGroup<Value>({ wrap, ...choice }: ChoiceProps<Value> & { wrap?: boolean }) {
  const styles = useStyles();
  const chips = choice.options.map((option) => (
    <Chip
      key={option.label}
      label={option.label}
      icon={option.icon}
      isSelected={option.value === choice.value}
      onPress={() => choice.onChange(option.value)}
    />
  ));
  if (wrap) {
    return (
      <Row gap="sm" wrap>
        {chips}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {chips}
    </ScrollView>
  );
}

export function SegmentedControl<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="tab"
          aria-selected={option.value === value}
          style={styles.segment}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
        >
          {option.value === value && <View style={styles.thumb} />}
          <Text
            variant="label"
            color={option.value === value ? 'text' : 'textMuted'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale.control}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text, borderColor: colors.text },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin },
  stripContent: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.neutralTint,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  thumb: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: 12,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 3px #16222F1F',
  },
}));
