import {
  css,
  cubicBezier,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

export const SPRING_EASING = cubicBezier(0.34, 1.56, 0.64, 1);

const LOOP = {
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;
const ENTRANCE = {
  animationFillMode: 'backwards',
  animationTimingFunction: SPRING_EASING,
} as const;

function createScalePulse(scale: number) {
  return css.keyframes({
    from: {transform: [{scale: 1}]},
    '50%': {transform: [{scale}]},
    to: {transform: [{scale: 1}]},
  });
}

function createBob(translateY: number) {
  return css.keyframes({
    from: {transform: [{translateY: 0}]},
    '50%': {transform: [{translateY}]},
    to: {transform: [{translateY: 0}]},
  });
}

/** They repeat, and are left out with Reduce Motion. */
export const LOOP_PRESETS = {
  breathe: {
    ...LOOP,
    animationName: createScalePulse(1.02),
    animationDuration: 2400,
  },
  pulse: {
    ...LOOP,
    animationName: createScalePulse(1.1),
    animationDuration: 1200,
  },
  float: {...LOOP, animationName: createBob(-3), animationDuration: 3000},
  hop: {...LOOP, animationName: createBob(-10), animationDuration: 900},
  spin: {
    ...LOOP,
    animationName: css.keyframes({
      from: {transform: [{rotate: '0deg'}]},
      to: {transform: [{rotate: '360deg'}]},
    }),
    animationDuration: 60_000,
    animationTimingFunction: 'linear',
  },
} satisfies Record<string, CSSAnimationProperties>;

/** They play once, on mount, and become `fadeIn` with Reduce Motion. */
export const ENTRANCE_PRESETS = {
  fadeIn: {
    animationName: css.keyframes({from: {opacity: 0}, to: {opacity: 1}}),
    animationDuration: 150,
    animationFillMode: 'backwards',
  },
  popIn: {
    ...ENTRANCE,
    animationName: css.keyframes({
      from: {opacity: 0, transform: [{scale: 0.3}]},
      to: {opacity: 1, transform: [{scale: 1}]},
    }),
    animationDuration: 350,
  },
  rise: {
    ...ENTRANCE,
    animationName: css.keyframes({
      from: {opacity: 0, transform: [{translateY: 110}, {scale: 0.2}]},
      to: {opacity: 1, transform: [{translateY: 0}, {scale: 1}]},
    }),
    animationDuration: 600,
  },
  wiggle: {
    animationName: css.keyframes({
      from: {transform: [{rotate: '0deg'}]},
      '20%': {transform: [{rotate: '-14deg'}]},
      '45%': {transform: [{rotate: '12deg'}]},
      '70%': {transform: [{rotate: '-7deg'}]},
      to: {transform: [{rotate: '0deg'}]},
    }),
    animationDuration: 700,
  },
} satisfies Record<string, CSSAnimationProperties>;
