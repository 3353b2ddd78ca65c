import { useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

export type SkeletonShape = 'rows' | 'cards' | 'summary';

function Bone({ width, height }: { width: DimensionValue; height: number }) {
  const backgroundColor = useColors().neutralTint;
  return (
    <View style={{ width, height, borderRadius: Math.min(height / 2, 14), backgroundColor }} />
  );
}

function RowBones() {
  return (
    <Row>
      <Bone width={40} height={40} />
      <Column gap="sm" fill>
        <Bone width="60%" height={12} />
        <Bone width="35%" height={10} />
      </Column>
    </Row>
  );
}

export function Skeleton({ shape, label }: { shape: SkeletonShape; label: string }) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      testID="skeleton"
      style={pulse}
    >
      <Column>
        {shape === 'summary' && (
          <Card>
            <Bone width="35%" height={12} />
            <Bone width="60%" height={32} />
            <Bone width="100%" height={88} />
          </Card>
        )}
        {shape === 'cards' ? (
          [1, 2, 3].map((key) => (
            <Card key={key}>
              <RowBones />
              <Bone width="100%" height={12} />
              <Bone width="75%" height={12} />
            </Card>
          ))
        ) : (
          <Card gap="xxl">
            {[1, 2, 3, 4].map((key) => (
              <RowBones key={key} />
            ))}
          </Card>
        )}
      </Column>
    </Animated.View>
  );
}
