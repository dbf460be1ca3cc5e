import type {ViewStyle} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {COLORS, PALETTES} from '../../config/theme';
import type {StepMark} from '../../domain/play/timingVerdict';

interface StepMarkIconProps {
  readonly mark: StepMark;
  readonly size: number;
  readonly style: ViewStyle;
}

interface Layer {
  readonly d: string;
  readonly fill: string;
  readonly stroke: string;
}

const {la, fa} = PALETTES;
const EYE = {fill: COLORS.piano, stroke: COLORS.piano};

// The hare and the turtle are whole animals in profile, so neither reads as a note's character.
const LAYERS: Record<StepMark, readonly Layer[]> = {
  onTime: [
    {
      d: 'M16 3.5Q17 3.5 20 10.8Q28.5 11.5 28.7 12.8Q29 14 22.7 19Q24.6 27.2 23.8 27.9Q23 28.6 16 24.2Q9 28.6 8.2 27.9Q7.4 27.2 9.3 19Q3 14 3.3 12.8Q3.5 11.5 12 10.8Q15 3.5 16 3.5Z',
      fill: COLORS.star,
      stroke: COLORS.starOutline,
    },
  ],
  early: [
    {d: 'M6.5 17a2.6 2.6 0 1 1 0-.1Z', fill: COLORS.white, stroke: la.dark},
    {
      d: 'M21 12Q12 10 11.5 5Q17 4 22 10Q18 5 19.5 2Q24.5 4 25 10.5Q30.5 12 31 16.5Q30 19.5 25 20L29 25.5Q28 27.5 25.5 26.5L20.5 23Q16 24.5 12.5 23.5L5 28Q2 27.5 3 25.5L7 21.5Q4.5 14.5 12 13.5Q16 13.3 19.5 15Z',
      fill: la.light,
      stroke: la.dark,
    },
    {d: 'M26 14.5h.01', ...EYE},
  ],
  late: [
    {
      d: 'M5 21L1.5 23H6V27H11V23H16V27H21V22Q24 21.5 26 20Q31 20 31 16Q30.5 12 26.5 12Q22.5 12.5 22.5 17Z',
      fill: fa.light,
      stroke: fa.dark,
    },
    {
      d: 'M3.5 22Q4 8.5 13.5 8.5Q23 8.5 23.5 22ZM10 22L9 16L13.5 13L18 16L17 22M9 16L5.5 14.5M18 16L21.5 14.5M13.5 13V8.5',
      fill: fa.base,
      stroke: fa.dark,
    },
    {d: 'M27.5 15.5h.01', ...EYE},
  ],
  missed: [
    {
      d: 'M10 16a6 6 0 0 0 12 0a6 6 0 0 0-12 0Z',
      fill: COLORS.background,
      stroke: COLORS.muted,
    },
  ],
};

export function StepMarkIcon({mark, size, style}: StepMarkIconProps) {
  return (
    <Svg
      testID={`step-mark-${mark}`}
      width={size}
      height={size}
      viewBox="0 0 32 32"
      style={style}>
      {LAYERS[mark].map(layer => (
        <Path
          key={layer.d}
          {...layer}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
