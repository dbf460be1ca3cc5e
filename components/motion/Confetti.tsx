import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import {PALETTES} from '../../config/theme';
import {useLayout} from '../layout/LayoutContext';

const COLORS = Object.values(PALETTES).flatMap(palette => [
  palette.base,
  palette.base,
]);
/** Multiples of the golden ratio spread the pieces evenly without a random source. */
const GOLDEN_RATIO = 0.618;
const PIECE_SIZE = 10;

export const Confetti = memo(function ConfettiView() {
  const {width, height, scale} = useLayout();
  if (useReducedMotion()) {
    return null;
  }
  const size = PIECE_SIZE * scale;
  const animationName = css.keyframes({
    from: {transform: [{translateY: -2 * size}, {rotate: '0deg'}]},
    to: {transform: [{translateY: height}, {rotate: '540deg'}]},
  });
  return (
    <View style={styles.layer}>
      {COLORS.map((backgroundColor, index) => {
        const phase = (index * GOLDEN_RATIO) % 1;
        const isRound = index % 2 === 0;
        const animationDuration = 4000 + 3000 * phase;
        return (
          <Animated.View
            key={index}
            style={[
              styles.piece,
              {
                left: ((index + 0.5) / COLORS.length) * width,
                top: phase * height * 0.5,
                marginTop: -height * 0.15,
                width: size,
                height: isRound ? size : size * 1.6,
                borderRadius: isRound ? size : size / 4,
                backgroundColor,
                animationName,
                animationDuration,
                animationTimingFunction: 'linear' as const,
                animationIterationCount: 'infinite' as const,
              },
            ]}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  piece: {position: 'absolute'},
});
