import type {
  CSSAnimationKeyframes,
  CSSAnimationProperties,
} from 'react-native-reanimated';
import type {Point} from '../../../domain/engraving/shapes';

const BEAT_MS = 750;
const HOP_MS = 1300;
/** In design units. */
const HOP_HEIGHT = 12;
/** The share of each hop's time that passes before take-off. */
const HOP_DELAY_RATIO = 0.5;
const PULSE_SCALE = 1.4;

function createLoop(
  keyframes: CSSAnimationKeyframes,
  durationMs: number,
): CSSAnimationProperties {
  return {
    animationName: keyframes,
    animationDuration: durationMs,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  };
}

/** Hops from `origin` through `route` and back. `scale` is points per design unit. */
export function createRouteAnimation(
  origin: Point,
  route: readonly Point[],
  scale: number,
): CSSAnimationProperties {
  const stops = [...route, origin];
  const keyframes: CSSAnimationKeyframes = {};
  const addKeyframe = (hopTime: number, x: number, y: number) => {
    keyframes[`${(100 * hopTime) / stops.length}%`] = {
      transform: [
        {translateX: (x - origin.x) * scale},
        {translateY: (y - origin.y) * scale},
      ],
    };
  };
  let from = origin;
  addKeyframe(0, from.x, from.y);
  stops.forEach((to, index) => {
    addKeyframe(index + HOP_DELAY_RATIO, from.x, from.y);
    addKeyframe(
      index + (1 + HOP_DELAY_RATIO) / 2,
      (from.x + to.x) / 2,
      (from.y + to.y) / 2 - HOP_HEIGHT,
    );
    addKeyframe(index + 1, to.x, to.y);
    from = to;
  });
  return createLoop(keyframes, HOP_MS * stops.length);
}

/** Pulses on beat `beatIndex` of every `beatCount` beats. */
export function createBeatAnimation(
  beatIndex: number,
  beatCount: number,
): CSSAnimationProperties {
  const resting = {transform: [{scale: 1}]};
  const keyframes = {
    from: resting,
    [`${15 / beatCount}%`]: {transform: [{scale: PULSE_SCALE}]},
    [`${90 / beatCount}%`]: resting,
    to: resting,
  };
  return {
    ...createLoop(keyframes, BEAT_MS * beatCount),
    animationDelay: BEAT_MS * beatIndex,
  };
}
