import {Fragment} from 'react';
import {Path, Rect} from 'react-native-svg';
import {COLORS} from '../../../config/theme';
import type {Point} from '../../../domain/engraving/shapes';
import {getItemAt} from '../../../domain/getItemAt';
import type {Finger, Hand} from '../../../domain/music/piece';
import {ScoreCanvas} from '../../music/ScoreCanvas';
import {CANVAS_HEIGHT, useScale} from './canvas';
import {FingerNumber, FINGERS} from './hands';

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
  /** The unit of the hand's geometry: about one key's width. */
  readonly unit: number;
}

const SKIN = {fill: '#FBD2AB', edge: '#D99562'};
/** For a right hand, from the keys' front edge under finger 3. */
const KNUCKLES: Record<Finger, Point> = {
  1: {x: -0.4, y: 1.6},
  2: {x: -0.75, y: 0.4},
  3: {x: -0.02, y: 0.3},
  4: {x: 0.7, y: 0.4},
  5: {x: 1.28, y: 0.6},
};
const PALM_PATH =
  'M-1.08 0.2Q0.1 -0.15 1.6 0.35Q1.6 1.4 0.95 2.05V2.4H-0.6V2.05Q-1.05 1.5 -1.08 0.2Z';

const SLEEVE = {x: -0.8, y: 2.1, width: 2, height: 6, rx: 0.25};
const FINGER_WIDTHS: Record<Finger, number> = {
  1: 0.84,
  2: 0.66,
  3: 0.66,
  4: 0.64,
  5: 0.56,
};
const OUTLINE_WIDTH = 0.13;
const BADGE_SIZE = 0.82;

/** A hand from above, with each finger reaching to its own key. */
export function PlayingHand({
  hand,
  fingertips,
  frontY,
  unit,
}: PlayingHandProps) {
  const scale = useScale();
  const thumb = getItemAt(fingertips, 0);
  const span = getItemAt(fingertips, 4).x - thumb.x;
  const unitX = hand === 'right' ? unit : -unit;
  const originX = thumb.x + span / 2;
  const transform = `matrix(${unitX} 0 0 ${unit} ${originX} ${frontY})`;
  const box = {
    left: originX - Math.abs(span) / 2 - unit,
    top: Math.min(...fingertips.map(tip => tip.y)) - unit,
    right: originX + Math.abs(span) / 2 + unit,
    bottom: CANVAS_HEIGHT,
  };

  const renderFinger = (finger: Finger) => {
    const tip = getItemAt(fingertips, finger - 1);
    const knuckle = KNUCKLES[finger];
    const x = (tip.x - originX) / unitX;
    const y = (tip.y - frontY) / unit;
    const bend = `${0.75 * x + 0.25 * knuckle.x} ${0.35 * y + 0.65 * knuckle.y}`;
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
        {FINGERS.map(renderFinger)}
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
