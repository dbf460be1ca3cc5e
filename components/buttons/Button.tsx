import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';
import {COLORS, RADII} from '../../config/theme';
import {useLayout} from '../layout/LayoutContext';
import {SPRING_EASING} from '../motion/motionPresets';

const PRESS_MS = 80;
const RELEASE_MS = 220;

export interface ButtonBaseProps {
  /** The accessibility label, in the user's language. */
  label: string;
  onPress(): void;
  isDisabled?: boolean;
  /** Position and size. */
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends ButtonBaseProps {
  /** Read by screen readers after `label`. */
  hint?: string;
  faceColor?: string;
  edgeColor?: string;
  /** In design points, as is `edgeHeight`. */
  radius?: number;
  edgeHeight?: number;
  /** A margin that still takes touches, for buttons in a tight row. */
  marginHorizontal?: number;
  /** Outlines the face in `edgeColor`. */
  hasBorder?: boolean;
  role?: Extract<Role, 'button' | 'radio' | 'checkbox' | 'switch' | 'link'>;
  isChecked?: boolean;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A face on a thick bottom edge. The face sinks while pressed. Every other button is built on it. */
export function Button({
  label,
  hint,
  onPress,
  isDisabled = false,
  faceColor = COLORS.white,
  edgeColor = COLORS.border,
  radius = RADII.card,
  edgeHeight = 4,
  marginHorizontal = 0,
  hasBorder = faceColor === COLORS.white,
  role = 'button',
  isChecked,
  style,
  faceStyle,
  children,
}: ButtonProps) {
  const {scale} = useLayout();
  const depth = edgeHeight * scale;
  const borderRadius = radius * scale;
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[{paddingBottom: depth}, isDisabled && styles.disabled, style]}>
      {({pressed}) => (
        <>
          <View
            style={[
              styles.edge,
              {
                top: depth,
                marginHorizontal,
                borderRadius,
                backgroundColor: edgeColor,
              },
            ]}
          />
          <Animated.View
            style={[
              styles.face,
              hasBorder && styles.border,
              {
                marginHorizontal,
                borderRadius,
                borderColor: edgeColor,
                backgroundColor: faceColor,
                transform: [{translateY: pressed ? depth : 0}],
                transitionProperty: 'transform' as const,
                transitionDuration: pressed ? PRESS_MS : RELEASE_MS,
                transitionTimingFunction: SPRING_EASING,
              },
              faceStyle,
            ]}>
            {children}
          </Animated.View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  edge: {position: 'absolute', left: 0, right: 0, bottom: 0},
  face: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  border: {borderWidth: 2},
  disabled: {opacity: 0.45},
});
