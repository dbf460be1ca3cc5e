import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../config/theme';
import {
  createGlyph,
  formatPath,
  getShapeBox,
  type GlyphName,
} from '../../domain/engraving/shapes';

interface MusicGlyphProps {
  readonly name: GlyphName;
  /** The longer side of the glyph's bounds, in points. */
  readonly size: number;
  readonly color?: string;
}

/** One Bravura symbol, cropped to its outline. */
export const MusicGlyph = memo(function MusicGlyphView({
  name,
  size,
  color = COLORS.textPrimary,
}: MusicGlyphProps) {
  const glyph = createGlyph(name, 0, 0);
  const {left, top, right, bottom} = getShapeBox(glyph);
  const width = right - left;
  const height = bottom - top;
  const scale = size / Math.max(width, height);
  return (
    <Svg
      width={Math.ceil(width * scale)}
      height={Math.ceil(height * scale)}
      viewBox={`${left} ${top} ${width} ${height}`}>
      <Path d={formatPath([glyph])} fill={color} />
    </Svg>
  );
});
