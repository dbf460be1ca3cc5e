import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Picture} from '../art/Picture';
import {useLayout} from '../layout/LayoutContext';
import {Entrance, Loop} from '../motion/Motion';

const APPEAR_DELAY_MS = 3000;
const HAND_WIDTH = 48;

/** Appears after a wait, at the lower right corner of its parent, and points into it. */
export function PointingHand({
  delayMs = APPEAR_DELAY_MS,
  style,
}: {
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
}) {
  const width = HAND_WIDTH * useLayout().scale;
  return (
    <Entrance
      preset="fadeIn"
      delayMs={delayMs}
      style={[
        styles.hand,
        {right: -width * 0.42, bottom: -width * 0.34},
        style,
      ]}>
      <Loop preset="pulse">
        <Picture name="props/pointer" width={width} style={styles.tilt} />
      </Loop>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  hand: {position: 'absolute', pointerEvents: 'none'},
  tilt: {transform: [{rotate: '-28deg'}]},
});
