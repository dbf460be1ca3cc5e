import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {RADII} from '../config/theme';
import {Icon, type IconName} from './art/Icon';
import {useLayout} from './layout/LayoutContext';

interface IconWellProps {
  icon: IconName;
  color: string;
  backgroundColor: string;
  /** In design points. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** An icon on a disc. */
export function IconWell({
  icon,
  color,
  backgroundColor,
  size = 42,
  style,
}: IconWellProps) {
  const diameter = size * useLayout().scale;
  return (
    <View
      style={[
        styles.well,
        {width: diameter, height: diameter, backgroundColor},
        style,
      ]}>
      <Icon
        name={icon}
        size={diameter * 0.64}
        color={color}
        contrastColor={backgroundColor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
