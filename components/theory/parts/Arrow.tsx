import {Path} from 'react-native-svg';
import {COLORS, PINK} from '../../../config/theme';
import type {Point} from '../../../domain/engraving/shapes';
import {ScoreCanvas} from '../../music/ScoreCanvas';
import {useScale} from './canvas';

const HEAD_LENGTH = 9;
const HEAD_ANGLE_RADIANS = 0.6;
const MARGIN = 12;
const STROKES = [
  {stroke: COLORS.white, strokeWidth: 8},
  {stroke: PINK.strong, strokeWidth: 4},
];

interface ArrowProps {
  readonly from: Point;
  readonly to: Point;
  /** How far the middle lies above the straight line; negative is below. */
  readonly rise?: number;
}

export function Arrow({from, to, rise = 0}: ArrowProps) {
  const scale = useScale();
  const control = {x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 - 2 * rise};
  const tailAngle = Math.atan2(control.y - to.y, control.x - to.x);
  const formatBarb = (angle: number) =>
    `M${to.x} ${to.y}l${HEAD_LENGTH * Math.cos(angle)} ${HEAD_LENGTH * Math.sin(angle)}`;
  const path =
    `M${from.x} ${from.y}Q${control.x} ${control.y} ${to.x} ${to.y}` +
    formatBarb(tailAngle - HEAD_ANGLE_RADIANS) +
    formatBarb(tailAngle + HEAD_ANGLE_RADIANS);
  const box = {
    left: Math.min(from.x, to.x) - MARGIN,
    top: Math.min(from.y, to.y, control.y) - MARGIN,
    right: Math.max(from.x, to.x) + MARGIN,
    bottom: Math.max(from.y, to.y, control.y) + MARGIN,
  };
  return (
    <ScoreCanvas box={box} staffSpace={scale}>
      {STROKES.map(stroke => (
        <Path
          key={stroke.stroke}
          d={path}
          fill="none"
          strokeLinecap="round"
          {...stroke}
        />
      ))}
    </ScoreCanvas>
  );
}
