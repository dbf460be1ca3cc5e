import {StyleSheet, View} from 'react-native';
import {COLORS, PINK, RADII} from '../../config/theme';
import {Icon, type IconName} from '../art/Icon';
import {useLayout} from '../layout/LayoutContext';
import {Loop} from '../motion/Motion';
import {Button, type ButtonBaseProps} from './Button';
import {PointingHand} from './PointingHand';

const EDGE_HEIGHT = 4;
const RING_WIDTH = 3;
const HALO_WIDTH = 6;

interface PrimaryButtonProps extends Omit<ButtonBaseProps, 'isDisabled'> {
  icon: IconName;
  /** In design points, as are `height` and `radius`. */
  size?: number;
  height?: number;
  radius?: number;
}

/** The child's next action. A screen has at most one. */
export function PrimaryButton({
  icon,
  size = 76,
  height = size,
  radius = RADII.pill,
  style,
  ...buttonProps
}: PrimaryButtonProps) {
  const {scale} = useLayout();
  const faceSize = {
    width: (size - 2 * RING_WIDTH) * scale,
    height: (height - 2 * RING_WIDTH - EDGE_HEIGHT) * scale,
  };
  const ringRadius = (radius + RING_WIDTH) * scale;
  return (
    <View style={style}>
      <Loop
        preset="pulse"
        style={[
          styles.halo,
          {inset: -HALO_WIDTH * scale, borderRadius: ringRadius + HALO_WIDTH},
        ]}
      />
      <View
        style={[
          styles.ring,
          {padding: RING_WIDTH * scale, borderRadius: ringRadius},
        ]}>
        <Button
          {...buttonProps}
          faceColor={PINK.strong}
          edgeColor={PINK.dark}
          edgeHeight={EDGE_HEIGHT}
          radius={radius}
          faceStyle={faceSize}>
          <Icon
            name={icon}
            size={faceSize.width * 0.56}
            color={COLORS.white}
            contrastColor={PINK.strong}
          />
        </Button>
      </View>
      <PointingHand />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    backgroundColor: `${PINK.base}47`,
    pointerEvents: 'none',
  },
  ring: {backgroundColor: COLORS.white},
});
