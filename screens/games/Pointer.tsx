import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Picture} from '../../components/art/Picture';
import {useLayout} from '../../components/layout/LayoutContext';
import {Entrance, Loop} from '../../components/motion/Motion';

/** A hand that shows where to tap. Its fingertip is near its upper left corner. */
export function Pointer({style}: {style: StyleProp<ViewStyle>}) {
  const {scale} = useLayout();
  return (
    <Entrance preset="popIn" style={[styles.pointer, style]}>
      <Loop preset="hop">
        <Picture name="props/pointer" width={56 * scale} style={styles.tilt} />
      </Loop>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  pointer: {position: 'absolute', pointerEvents: 'none'},
  tilt: {transform: [{rotate: '-28deg'}]},
});
