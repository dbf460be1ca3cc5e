import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {PINK} from '../../config/theme';
import type {FittedScore} from '../../domain/engraving/fitScore';
import {getBoxStyle} from './boxStyle';

interface PlayheadProps {
  readonly score: FittedScore;
  /** The centre and the extent on each side of it, in staff spaces. */
  readonly x: number;
  readonly leftWidth: number;
  readonly rightWidth: number;
  readonly fillColor: string;
}

/** In staff spaces. */
const OUTLINE_WIDTH = 0.17;
const CORNER_RADIUS = 0.9;
const BOTTOM_OVERHANG = 0.45;
const POINTER_WIDTH = 1.2;

const Pointer = memo(function PointerView({
  x,
  staffSpace,
}: {
  readonly x: number;
  readonly staffSpace: number;
}) {
  const size = Math.round(POINTER_WIDTH * staffSpace);
  const left = x * staffSpace - size / 2;
  const style = getBoxStyle(
    {left, top: -1, right: left + size, bottom: size - 1},
    1,
  );
  return (
    <Svg width={size} height={size} viewBox="0 0 20 20" style={style}>
      <Path
        d="M2 0H18Q21 1.5 18 5L11.5 13.5Q10 15 8.5 13.5L2 5Q-1 1.5 2 0Z"
        fill={PINK.strong}
      />
    </Svg>
  );
});

/** The frame around the current step, positioned from the layout's origin. */
export const Playhead = memo(function PlayheadView({
  score,
  x,
  leftWidth,
  rightWidth,
  fillColor,
}: PlayheadProps) {
  const {layout, staffSpace} = score;
  const box = {
    left: x - leftWidth,
    top: 0,
    right: x + rightWidth,
    bottom: layout.height + BOTTOM_OVERHANG,
  };
  const frameStyle = {
    ...getBoxStyle(box, staffSpace),
    borderWidth: Math.ceil(OUTLINE_WIDTH * staffSpace),
    borderRadius: CORNER_RADIUS * staffSpace,
    backgroundColor: fillColor,
  };
  return (
    <>
      <View style={[styles.frame, frameStyle]} />
      <Pointer x={x} staffSpace={staffSpace} />
    </>
  );
});

const styles = StyleSheet.create({
  frame: {borderColor: PINK.strong},
});
