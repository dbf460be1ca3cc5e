import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type {FittedScore} from '../../domain/engraving/fitScore';
import type {ScrollTrack} from '../../domain/engraving/scrolling';
import {getBoxStyle} from './boxStyle';
import {StaffHeader} from './StaffHeader';
import {StaffLines} from './StaffLines';

interface ScrollingLinesProps {
  readonly score: FittedScore;
  /** How far the layout is moved to the right, in staff spaces. */
  readonly offset: DerivedValue<number>;
}

interface ScrollingScoreProps {
  readonly score: FittedScore;
  readonly track: ScrollTrack;
  readonly playheadBeat: SharedValue<number>;
  /** The measures, positioned from the layout's origin. */
  readonly children: ReactNode;
}

function getSpanStyle(
  {layout, staffSpace}: FittedScore,
  left: number,
  right: number,
) {
  return getBoxStyle({left, top: 0, right, bottom: layout.height}, staffSpace);
}

/** The lines stay still until the final bar line comes into view, and then end at it. */
const ScrollingLines = memo(function ScrollingLinesView({
  score,
  offset,
}: ScrollingLinesProps) {
  const {staffSpace, lineLength} = score;
  const hiddenLength = score.layout.width - lineLength;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: Math.min(0, offset.get() + hiddenLength) * staffSpace},
    ],
  }));
  return (
    <View style={[styles.clip, getSpanStyle(score, 0, lineLength)]}>
      <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
        <StaffLines score={score} />
      </Animated.View>
    </View>
  );
});

/** Slides its children so that `playheadBeat` is under the playhead, and clips them at the signatures. */
export function ScrollingScore({
  score,
  track,
  playheadBeat,
  children,
}: ScrollingScoreProps) {
  const {staffSpace, lineLength} = score;
  const {headerWidth, width} = score.layout;
  const {playheadX, beats, xs} = track;
  const offset = useDerivedValue(
    () =>
      playheadX -
      interpolate(playheadBeat.get(), beats, xs, Extrapolation.CLAMP),
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (offset.get() - headerWidth) * staffSpace}],
  }));
  return (
    <>
      <ScrollingLines score={score} offset={offset} />
      <StaffHeader score={score} />
      <View style={[styles.clip, getSpanStyle(score, headerWidth, lineLength)]}>
        <Animated.View
          testID="staff-notes"
          style={[getSpanStyle(score, 0, width), animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
});
