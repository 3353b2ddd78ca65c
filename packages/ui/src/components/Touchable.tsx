import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { damping: 40, stiffness: 600, mass: 1 };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable that shrinks and dims on a spring. Reanimated honours reduced motion itself. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  const pressDepth = useSharedValue(0);
  const restOpacity = props.disabled ? 0.5 : 1;
  const feedback = useAnimatedStyle(() => ({
    opacity: restOpacity - pressDepth.get() * 0.25,
    transform: [{ scale: 1 - pressDepth.get() * 0.02 }],
  }));
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => pressDepth.set(withSpring(1, SPRING))}
      onPressOut={() => pressDepth.set(withSpring(0, SPRING))}
      style={[style, feedback]}
      {...props}
    />
  );
}
