import {memo} from 'react';
import {Path} from 'react-native-svg';
import {COLORS} from '../../config/theme';
import type {FittedScore} from '../../domain/engraving/fitScore';
import type {ScoreLayout} from '../../domain/engraving/layOutScore';
import {
  createGlyph,
  formatPath,
  getShapeBox,
} from '../../domain/engraving/shapes';
import {createBarLine} from '../../domain/engraving/staves';
import {ScoreCanvas} from './ScoreCanvas';

const BRACE = createGlyph('brace', 0, 0);
/** The rest of the brace's width is the gap to the staves. */
const BRACE_INK_RATIO = 0.75;

/** Stretches the brace, which Bravura draws one staff high, over both staves. */
function getBraceTransform({staves, braceWidth}: ScoreLayout): string {
  const {top, bottom} = createBarLine(staves, 0);
  const glyphBox = getShapeBox(BRACE);
  const scaleX = (braceWidth * BRACE_INK_RATIO) / glyphBox.right;
  const scaleY = (bottom - top) / -glyphBox.top;
  return `matrix(${scaleX} 0 0 ${scaleY} ${-braceWidth} ${bottom})`;
}

/** The brace, clefs and signatures. */
export const StaffHeader = memo(function StaffHeaderView({
  score,
}: {
  readonly score: FittedScore;
}) {
  const {layout, staffSpace} = score;
  const box = {
    left: -layout.braceWidth,
    top: 0,
    right: layout.headerWidth,
    bottom: layout.height,
  };
  return (
    <ScoreCanvas box={box} staffSpace={staffSpace}>
      <Path d={formatPath(layout.headerShapes)} fill={COLORS.textPrimary} />
      {layout.braceWidth > 0 && (
        <Path
          d={formatPath([BRACE])}
          transform={getBraceTransform(layout)}
          fill={COLORS.textPrimary}
        />
      )}
    </ScoreCanvas>
  );
});
