import {useEffect, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const PEAK_SCALE = 1.14;

interface BounceProps {
  /** The children spring whenever it changes to a positive value. */
  count: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Unlike a keyed `Entrance`, it keeps its children mounted. Reanimated skips it with Reduce Motion. */
export function Bounce({count, style, children}: BounceProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  useEffect(() => {
    if (count > 0) {
      scale.set(
        withSequence(
          withTiming(PEAK_SCALE, {duration: 50}),
          withSpring(1, {duration: 250, dampingRatio: 0.5}),
        ),
      );
    }
  }, [count, scale]);
  return <Animated.View style={[style, scaleStyle]}>{children}</Animated.View>;
}
