import {Fragment} from 'react';
import {Path, Rect} from 'react-native-svg';
import {COLORS} from '../../../config/theme';
import type {Point} from '../../../domain/engraving/shapes';
import {getItemAt} from '../../../domain/getItemAt';
import type {Finger, Hand} from '../../../domain/music/piece';
import {ScoreCanvas} from '../../music/ScoreCanvas';
import {CANVAS_HEIGHT, useScale} from './canvas';
import {FingerNumber} from './hands';

export interface Fingertip extends Point {
  readonly finger: Finger;

  readonly isPressing: boolean;
}

interface PlayingHandProps {
  readonly hand: Hand;
  /** Fingers 1 to 5. */
  readonly fingertips: readonly Fingertip[];
  /** The y of the keys' front edge. */
  readonly frontY: number;
  /** The distance between two relaxed fingertips, which is the unit of the hand's geometry. */
  readonly unit: number;
}

const SKIN = {fill: '#FBD2AB', edge: '#D99562'};
/** For a right hand, from the keys' front edge under finger 3. */
const KNUCKLES: Record<Finger, Point> = {
  1: {x: -0.45, y: 1.85},
  2: {x: -0.76, y: 0.7},
  3: {x: -0.02, y: 0.6},
  4: {x: 0.7, y: 0.7},
  5: {x: 1.28, y: 0.9},
};
const PALM_PATH =
  'M-1.1 0.5Q0.1 0.15 1.6 0.62Q1.65 1.6 1 2.15V2.5H-0.6V2.15Q-1.15 1.7 -1.1 0.5Z';
const SLEEVE = {x: -0.8, y: 2.2, width: 2, height: 6, rx: 0.25};
const FINGER_WIDTHS: Record<Finger, number> = {
  1: 0.84,
  2: 0.66,
  3: 0.66,
  4: 0.64,
  5: 0.56,
};
const OUTLINE_WIDTH = 0.13;
const BADGE_SIZE = 0.82;
/** The thumb passes under the fingers, and finger 3 crosses over them. */
const DRAWING_ORDER: readonly Finger[] = [1, 5, 4, 2, 3];

/** A hand from above, with each finger reaching to its own key. */
export function PlayingHand({
  hand,
  fingertips,
  frontY,
  unit,
}: PlayingHandProps) {
  const scale = useScale();
  const unitX = hand === 'right' ? unit : -unit;
  const longFingers = fingertips.slice(1);
  const originX =
    longFingers.reduce(
      (sum, {x, finger}) => sum + x - (finger - 3) * unitX,
      0,
    ) / longFingers.length;
  const transform = `matrix(${unitX} 0 0 ${unit} ${originX} ${frontY})`;
  const box = {
    left: originX - 4 * unit,
    top: Math.min(...fingertips.map(tip => tip.y)) - unit,
    right: originX + 4 * unit,
    bottom: CANVAS_HEIGHT,
  };

  const renderFinger = (finger: Finger) => {
    const tip = getItemAt(fingertips, finger - 1);
    const knuckle = KNUCKLES[finger];
    const x = (tip.x - originX) / unitX;
    const y = (tip.y - frontY) / unit;
    const bend = `${0.85 * x + 0.15 * knuckle.x} ${0.4 * y + 0.6 * knuckle.y}`;
    const stroke = {
      d: `M${knuckle.x} ${knuckle.y}Q${bend} ${x} ${y}`,
      fill: 'none',
      strokeLinecap: 'round',
      transform,
    } as const;
    const width = FINGER_WIDTHS[finger];
    return (
      <Fragment key={finger}>
        <Path
          {...stroke}
          stroke={SKIN.edge}
          strokeWidth={width + OUTLINE_WIDTH}
        />
        <Path {...stroke} stroke={SKIN.fill} strokeWidth={width} />
      </Fragment>
    );
  };

  return (
    <>
      <ScoreCanvas box={box} staffSpace={scale}>
        <Path
          d={PALM_PATH}
          transform={transform}
          stroke={SKIN.edge}
          strokeWidth={OUTLINE_WIDTH}
        />
        {DRAWING_ORDER.map(renderFinger)}
        <Path d={PALM_PATH} transform={transform} fill={SKIN.fill} />
        <Rect
          {...SLEEVE}
          transform={transform}
          fill={hand === 'left' ? COLORS.textPrimary : COLORS.white}
          stroke={COLORS.textPrimary}
          strokeWidth={OUTLINE_WIDTH / 2}
        />
      </ScoreCanvas>
      {fingertips.map(
        ({finger, isPressing, ...at}) =>
          isPressing && (
            <FingerNumber
              key={finger}
              finger={finger}
              hand={hand}
              at={at}
              size={BADGE_SIZE * unit}
            />
          ),
      )}
    </>
  );
}
