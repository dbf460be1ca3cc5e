import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {COLORS, RADII} from '../config/theme';
import {AppText} from './AppText';

interface NumberBadgeProps {
  value: number;
  diameter: number;
  color: string;
  textColor: string;
  style?: StyleProp<ViewStyle>;
}

export function NumberBadge({
  value,
  diameter,
  color,
  textColor,
  style,
}: NumberBadgeProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        {width: diameter, height: diameter, backgroundColor: color},
        style,
      ]}>
      <AppText variant="badge" size={diameter * 0.58} color={textColor}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.white,
    pointerEvents: 'none',
  },
});
