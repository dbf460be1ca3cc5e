import {useEffect, useRef} from 'react';
import {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const PULSE_FADE_MS = 175;
const REDUCED_MOTION_FADE_MS = 150;
const PULSE_OPACITY = 0.3;

function createPulse(durationMs: number) {
  // A fade is the accessible form of this cue, so Reanimated must not skip it.
  const config = {duration: durationMs, reduceMotion: ReduceMotion.Never};
  return [withTiming(PULSE_OPACITY, config), withTiming(1, config)];
}

/** Returns a style that fades out and in twice when `pulseCount` changes, or once with Reduce Motion. */
export function usePulseStyle(pulseCount: number) {
  const opacity = useSharedValue(1);
  const isMotionReduced = useReducedMotion();
  const previousCount = useRef(pulseCount);
  useEffect(() => {
    if (previousCount.current === pulseCount) {
      return;
    }
    previousCount.current = pulseCount;
    const fades = isMotionReduced
      ? createPulse(REDUCED_MOTION_FADE_MS)
      : [...createPulse(PULSE_FADE_MS), ...createPulse(PULSE_FADE_MS)];
    opacity.set(withSequence(ReduceMotion.Never, ...fades));
  }, [pulseCount, isMotionReduced, opacity]);
  return useAnimatedStyle(() => ({opacity: opacity.get()}));
}
