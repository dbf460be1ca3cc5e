import {StyleSheet, View} from 'react-native';
import {Picture} from '../../components/art/Picture';
import {useLayout} from '../../components/layout/LayoutContext';
import {Loop} from '../../components/motion/Motion';

/** Rays that turn behind the middle of the window. */
export function Sunburst() {
  const {width, height} = useLayout();
  return (
    <View style={styles.layer}>
      <Loop preset="spin">
        <Picture name="props/sunburst" width={Math.max(width, height) * 1.2} />
      </Loop>
    </View>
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
