import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../config/theme';
import {ICON_SHAPES, type IconName} from './iconShapes';

export type {IconName};

interface IconProps {
  name: IconName;
  size: number;
  color: string;
  /** Colour of cut-outs such as the keyhole of `lock`: pass the colour behind the icon. */
  contrastColor?: string;
}

/** Decorative: the control that holds an icon carries the accessibility label. */
export const Icon = memo(function IconView({
  name,
  size,
  color,
  contrastColor = COLORS.white,
}: IconProps) {
  return (
    <Svg width={size} height={size} viewBox="-14 -14 28 28" aria-hidden>
      {ICON_SHAPES[name].map((layer, index) => {
        const paint = layer.isCutOut ? contrastColor : color;
        return (
          <Path
            key={index}
            d={layer.path}
            fill={layer.isFilled ? paint : 'none'}
            stroke={layer.strokeWidth > 0 ? paint : 'none'}
            strokeWidth={layer.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
            opacity={layer.opacity}
          />
        );
      })}
    </Svg>
  );
});
