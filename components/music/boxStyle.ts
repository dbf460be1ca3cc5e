import type {Box} from '../../domain/engraving/shapes';

/** Returns the absolute position and size of `box`, whose unit is `scale` points. */
export function getBoxStyle({left, top, right, bottom}: Box, scale: number) {
  return {
    position: 'absolute',
    left: left * scale,
    top: top * scale,
    width: (right - left) * scale,
    height: (bottom - top) * scale,
  } as const;
}
