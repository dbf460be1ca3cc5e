import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {ENTRANCE_PRESETS, LOOP_PRESETS} from './motionPresets';

interface MotionProps<Preset> {
  preset: Preset;
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Repeats a motion, except with Reduce Motion. */
export function Loop({
  preset,
  delayMs = 0,
  style,
  children,
}: MotionProps<keyof typeof LOOP_PRESETS>) {
  const animation = useReducedMotion()
    ? null
    : {...LOOP_PRESETS[preset], animationDelay: delayMs};
  return <Animated.View style={[style, animation]}>{children}</Animated.View>;
}

/** Plays a motion on mount. Change its `key` to play it again. */
export function Entrance({
  preset,
  delayMs = 0,
  style,
  children,
}: MotionProps<keyof typeof ENTRANCE_PRESETS>) {
  const animation = ENTRANCE_PRESETS[useReducedMotion() ? 'fadeIn' : preset];
  return (
    <Animated.View style={[style, {...animation, animationDelay: delayMs}]}>
      {children}
    </Animated.View>
  );
}
