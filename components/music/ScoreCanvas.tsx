import type {ReactNode} from 'react';
import Svg from 'react-native-svg';
import type {Box} from '../../domain/engraving/shapes';
import {getBoxStyle} from './boxStyle';

interface ScoreCanvasProps {
  readonly box: Box;
  readonly staffSpace: number;
  readonly children: ReactNode;
}

/** Covers `box` of a layout whose origin is the parent's top left corner. Children draw in staff spaces. */
export function ScoreCanvas({box, staffSpace, children}: ScoreCanvasProps) {
  // Android rounds an Svg's size to whole points, which would rescale a fractional view box.
  const left = Math.floor(box.left * staffSpace);
  const top = Math.floor(box.top * staffSpace);
  const right = Math.ceil(box.right * staffSpace);
  const bottom = Math.ceil(box.bottom * staffSpace);
  const style = getBoxStyle({left, top, right, bottom}, 1);
  const viewBox = [left, top, style.width, style.height]
    .map(value => value / staffSpace)
    .join(' ');
  return (
    <Svg
      width={style.width}
      height={style.height}
      viewBox={viewBox}
      style={style}>
      {children}
    </Svg>
  );
}
