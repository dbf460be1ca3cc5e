import {Pressable, StyleSheet} from 'react-native';
import {COLORS, RADII, TOUCH_TARGETS} from '../../config/theme';
import {Icon, type IconName} from '../art/Icon';
import {useLayout} from '../layout/LayoutContext';

interface HeaderButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  /** In design points. */
  size?: number;
}

export function HeaderButton({
  label,
  icon,
  onPress,
  size = TOUCH_TARGETS.child,
}: HeaderButtonProps) {
  const diameter = size * useLayout().scale;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        {width: diameter, height: diameter},
        pressed && styles.pressed,
      ]}>
      <Icon
        name={icon}
        size={diameter * 0.55}
        color={COLORS.white}
        contrastColor={COLORS.textSecondary}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.headerButtonRing,
    backgroundColor: COLORS.headerButton,
  },
  pressed: {
    transform: [{scale: 0.9}],
    backgroundColor: COLORS.headerButtonRing,
  },
});
