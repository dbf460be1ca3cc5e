import {View} from 'react-native';
import {PALETTES, RADII} from '../../../config/theme';
import type {Point} from '../../../domain/engraving/shapes';
import {getBoxStyle} from '../../music/boxStyle';
import {useScale} from './canvas';

const BORDER_WIDTH = 2;
/** In hexadecimal. Staff lines show through the tint. */
const TINT_ALPHA = '38';

interface HighlightProps {
  /** The top left and bottom right corners. */
  readonly from: Point;
  readonly to: Point;
  readonly color?: keyof typeof PALETTES;
}

/** A tinted, outlined area that goes under the part to look at. */
export function Highlight({from, to, color = 'mi'}: HighlightProps) {
  const scale = useScale();
  const box = {left: from.x, top: from.y, right: to.x, bottom: to.y};
  const tintStyle = {
    borderRadius: RADII.tile * scale,
    borderWidth: BORDER_WIDTH * scale,
    borderColor: PALETTES[color].base,
    backgroundColor: PALETTES[color].base + TINT_ALPHA,
  };
  return <View style={[getBoxStyle(box, scale), tintStyle]} />;
}
