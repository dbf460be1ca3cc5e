import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import {PICTURES} from '../../assets/images';
import {Picture} from '../art/Picture';
import {useLayout} from '../layout/LayoutContext';

const FALL_MS_PER_TILE = 6500;

/** Falls without end: a column of identical tiles that moves down by one tile and starts again. */
export const Confetti = memo(function ConfettiView() {
  const {width, height} = useLayout();
  if (useReducedMotion()) {
    return null;
  }
  const tileHeight = width / PICTURES['props/confetti'].aspectRatio;
  const tileCount = Math.ceil(height / tileHeight) + 1;
  const fall = {
    animationName: css.keyframes({
      from: {transform: [{translateY: 0}]},
      to: {transform: [{translateY: tileHeight}]},
    }),
    animationDuration: FALL_MS_PER_TILE,
    animationTimingFunction: 'linear',
    animationIterationCount: 'infinite',
  } as const;
  return (
    <View style={styles.layer}>
      <Animated.View style={[{marginTop: -tileHeight}, fall]}>
        {Array.from({length: tileCount}, (_, index) => (
          <Picture key={index} name="props/confetti" width={width} />
        ))}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
