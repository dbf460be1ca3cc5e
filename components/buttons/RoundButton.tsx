import type {ReactElement} from 'react';
import {COLORS, RADII, TOUCH_TARGETS} from '../../config/theme';
import {Icon, type IconName} from '../art/Icon';
import {useLayout} from '../layout/LayoutContext';
import {Button, type ButtonBaseProps} from './Button';

interface RoundButtonProps extends ButtonBaseProps {
  /** An icon, or a picture of the caller's own. */
  icon: IconName | ReactElement;
  iconColor?: string;
  edgeColor?: string;
  /** In design points. */
  size?: number;
}

/** A secondary action: a white circle with a coloured icon. */
export function RoundButton({
  icon,
  iconColor = COLORS.textPrimary,
  edgeColor = COLORS.disabledEdge,
  size = TOUCH_TARGETS.child,
  ...buttonProps
}: RoundButtonProps) {
  const diameter = size * useLayout().scale;
  return (
    <Button
      {...buttonProps}
      radius={RADII.pill}
      edgeColor={edgeColor}
      faceStyle={{width: diameter, height: diameter}}>
      {typeof icon === 'string' ? (
        <Icon name={icon} size={diameter * 0.54} color={iconColor} />
      ) : (
        icon
      )}
    </Button>
  );
}
