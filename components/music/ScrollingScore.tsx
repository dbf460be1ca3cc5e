import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type {FittedScore} from '../../domain/engraving/fitScore';
import type {ScrollTrack} from '../../domain/engraving/scrolling';
import {getBoxStyle} from './boxStyle';
import {StaffHeader} from './StaffHeader';
import {StaffLines} from './StaffLines';

interface ScrollingScoreProps {
  readonly score: FittedScore;
  readonly track: ScrollTrack;
  readonly playheadBeat: SharedValue<number>;
  /** The measures, positioned from the layout's origin. */
  readonly children: ReactNode;
}

/** Slides its children so that `playheadBeat` is under the playhead, and clips them at the signatures. */
export const ScrollingScore = memo(function ScrollingScoreView({
  score,
  track,
  playheadBeat,
  children,
}: ScrollingScoreProps) {
  const {layout, staffSpace, lineLength} = score;
  const {headerWidth, width, height} = layout;
  const {playheadX, beats, xs} = track;
  const offset = useDerivedValue(
    () =>
      playheadX -
      interpolate(playheadBeat.get(), beats, xs, Extrapolation.CLAMP),
  );
  const notesStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (offset.get() - headerWidth) * staffSpace}],
  }));
  // The lines stay still until the final bar line comes into view, and then end at it.
  const linesStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: Math.min(0, offset.get() + width - lineLength) * staffSpace},
    ],
  }));
  const linesBox = {left: 0, top: 0, right: lineLength, bottom: height};
  return (
    <>
      <View style={[styles.clip, getBoxStyle(linesBox, staffSpace)]}>
        <Animated.View style={[StyleSheet.absoluteFill, linesStyle]}>
          <StaffLines score={score} />
        </Animated.View>
      </View>
      <StaffHeader score={score} />
      <View
        style={[
          styles.clip,
          getBoxStyle({...linesBox, left: headerWidth}, staffSpace),
        ]}>
        <Animated.View
          testID="staff-notes"
          style={[
            getBoxStyle({...linesBox, right: width}, staffSpace),
            notesStyle,
          ]}>
          {children}
        </Animated.View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
});
