import {memo, useMemo} from 'react';
import {
  fitStaticScore,
  type FittedScore,
  type Size,
} from '../../domain/engraving/fitScore';
import type {Piece} from '../../domain/music/piece';
import {Measure} from './Measure';
import {ScoreFrame} from './ScoreFrame';
import {StaffHeader} from './StaffHeader';
import {StaffLines} from './StaffLines';
import {getLongestNameLength, useNoteNames} from './useNoteNames';

interface StaticStaffProps extends Size {
  readonly piece: Piece;
  /** Default true. Without names the noteheads are plain dark. */
  readonly showsNoteNames?: boolean;
  /** Default true. */
  readonly showsTimeSignature?: boolean;
}

/**
 * Returns the score that `StaticStaff` draws for the same props. To draw on top of it, pass the
 * score to `getNotePosition`.
 */
export function useStaticScore({
  piece,
  width,
  height,
  showsNoteNames = true,
  showsTimeSignature = true,
}: StaticStaffProps): FittedScore {
  const nameLength = getLongestNameLength(useNoteNames());
  return useMemo(
    () =>
      fitStaticScore(piece, {
        width,
        height,
        showsNoteNames,
        showsTimeSignature,
        nameLength,
      }),
    [piece, width, height, showsNoteNames, showsTimeSignature, nameLength],
  );
}

/** A whole piece of a few measures, scaled to fit its box, without a playhead. */
export const StaticStaff = memo(function StaticStaffView(
  props: StaticStaffProps,
) {
  const {width, height, showsNoteNames = true} = props;
  const score = useStaticScore(props);
  const noteNames = useNoteNames();
  return (
    <ScoreFrame score={score} width={width} height={height}>
      <StaffLines score={score} />
      <StaffHeader score={score} />
      {score.layout.measures.map(measure => (
        <Measure
          key={measure.startBeat}
          score={score}
          measure={measure}
          currentBeat={0}
          noteNames={showsNoteNames ? noteNames : undefined}
        />
      ))}
    </ScoreFrame>
  );
});
