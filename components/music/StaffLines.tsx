import {memo} from 'react';
import {Path} from 'react-native-svg';
import {COLORS} from '../../config/theme';
import type {FittedScore} from '../../domain/engraving/fitScore';
import {formatPath, uniteBoxes} from '../../domain/engraving/shapes';
import {listStaffLines} from '../../domain/engraving/staves';
import {ScoreCanvas} from './ScoreCanvas';

export const StaffLines = memo(function StaffLinesView({
  score,
}: {
  readonly score: FittedScore;
}) {
  const lines = listStaffLines(score.layout.staves, score.lineLength);
  return (
    <ScoreCanvas box={uniteBoxes(lines)} staffSpace={score.staffSpace}>
      <Path d={formatPath(lines)} fill={COLORS.muted} />
    </ScoreCanvas>
  );
});
