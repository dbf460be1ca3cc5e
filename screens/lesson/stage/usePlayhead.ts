import {useMemo} from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const SLIDE_MS = 220;

export interface Playhead {
  readonly beat: SharedValue<number>;
  slideTo(beat: number): void;
  /** Moves at a steady tempo. The movement is the lesson's content, so Reduce Motion keeps it. */
  scroll(fromBeat: number, toBeat: number, beatMs: number): void;
  stop(): void;
}

export function usePlayhead(initialBeat: number): Playhead {
  const beat = useSharedValue(initialBeat);
  return useMemo(
    () => ({
      beat,
      slideTo: toBeat =>
        beat.set(
          withTiming(toBeat, {
            duration: SLIDE_MS,
            easing: Easing.out(Easing.quad),
          }),
        ),
      scroll(fromBeat, toBeat, beatMs) {
        beat.set(fromBeat);
        beat.set(
          withTiming(toBeat, {
            duration: (toBeat - fromBeat) * beatMs,
            easing: Easing.linear,
            reduceMotion: ReduceMotion.Never,
          }),
        );
      },
      stop: () => cancelAnimation(beat),
    }),
    [beat],
  );
}
