import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {Picture} from '../../../components/art/Picture';
import {COLORS} from '../../../config/theme';
import {
  BEAT_MS,
  BEATS_PER_MEASURE,
  type Rhythm,
} from '../../../domain/games/tapAlong';
import {Bounce} from '../Bounce';

const LANTERN_WIDTH_RATIOS = {long: 0.56, short: 0.42};
const CURSOR_WIDTH_RATIO = 0.26;

const Lantern = memo(function LanternView({
  isLit,
  width,
  centerX,
}: {
  isLit: boolean;
  width: number;
  centerX: number;
}) {
  return (
    <Bounce
      count={isLit ? 1 : 0}
      style={[styles.item, {left: centerX - width / 2}]}>
      <Picture name="games/lanternUnlit" width={width} />
      <View style={[styles.item, !isLit && styles.hidden]}>
        <Picture
          name="props/glow"
          width={width * 2}
          style={[styles.item, {left: -width / 2, top: -width * 0.4}]}
        />
        <Picture name="games/lanternLit" width={width} />
      </View>
    </Bounce>
  );
});

interface LanternStringProps {
  width: number;
  rhythm: Rhythm;
  litLanterns: readonly boolean[];
  /** The beat of the measure that the star is passing. Null keeps it at the start. */
  cursorBeat: number | null;
}

/** The rhythm as lanterns spaced by time. An eighth note's lantern is smaller. */
export function LanternString({
  width,
  rhythm,
  litLanterns,
  cursorBeat,
}: LanternStringProps) {
  const isReducedMotion = useReducedMotion();
  const beatWidth = width / BEATS_PER_MEASURE;
  const getX = (beat: number) => (beat + 0.5) * beatWidth;
  const cursorWidth = beatWidth * CURSOR_WIDTH_RATIO;
  const glides = cursorBeat !== null && !isReducedMotion;
  const transitionDuration = glides ? BEAT_MS / 2 : 0;
  // A gliding cursor heads for the next half beat, and arrives on time.
  const cursorX = getX((cursorBeat ?? -0.5) + (glides ? 0.5 : 0));
  return (
    <View aria-hidden style={{width, height: beatWidth * 0.76}}>
      <View style={[styles.string, {marginHorizontal: -width}]} />
      {rhythm.map((beat, index) => {
        const isShort = rhythm.includes(beat + 0.5) || !Number.isInteger(beat);
        return (
          <Lantern
            key={beat}
            isLit={litLanterns[index] ?? false}
            width={beatWidth * LANTERN_WIDTH_RATIOS[isShort ? 'short' : 'long']}
            centerX={getX(beat)}
          />
        );
      })}
      <Animated.View
        style={[
          styles.item,
          {
            left: -cursorWidth / 2,
            top: -cursorWidth / 2,
            transform: [{translateX: cursorX}],
            transitionProperty: 'transform' as const,
            transitionDuration,
            transitionTimingFunction: 'linear' as const,
          },
        ]}>
        <Picture name="props/star" width={cursorWidth} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {position: 'absolute'},
  hidden: {opacity: 0},
  string: {height: 3, backgroundColor: COLORS.amber},
});
