import {StyleSheet, View} from 'react-native';
import {Picture} from '../art/Picture';
import {useLayout} from '../layout/LayoutContext';
import {Confetti} from './Confetti';
import {Loop} from './Motion';

/** Of the window's longer side. */
const SUNBURST_SIZE_RATIO = 1.2;

/** Turning rays and falling confetti, between a screen's scenery and its content. */
export function CelebrationBackdrop() {
  const {width, height} = useLayout();
  return (
    <>
      <View style={styles.layer}>
        <Loop preset="spin">
          <Picture
            name="props/sunburst"
            width={Math.max(width, height) * SUNBURST_SIZE_RATIO}
          />
        </Loop>
      </View>
      <Confetti />
    </>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
