import {memo} from 'react';
import type {FittedScore} from '../../domain/engraving/fitScore';
import type {MeasureLayout} from '../../domain/engraving/layOutMeasure';
import type {Hand} from '../../domain/music/piece';
import type {StepMark} from '../../domain/play/timingVerdict';
import {ChordLabel} from './ChordLabel';
import {MeasureNotation} from './MeasureNotation';
import type {NoteNames} from './useNoteNames';

interface MeasureProps {
  readonly score: FittedScore;
  readonly measure: MeasureLayout;
  readonly currentBeat: number;
  /** Absent in reading mode, where the noteheads are not coloured either. */
  readonly noteNames?: NoteNames;
  readonly stepMarks?: ReadonlyMap<number, StepMark>;
  readonly mutedHand?: Hand;
}

/** A measure with its labels, positioned from the layout's origin. */
export const Measure = memo(function MeasureView({
  score,
  measure,
  currentBeat,
  noteNames,
  stepMarks,
  mutedHand,
}: MeasureProps) {
  const getMark = (beat: number) =>
    stepMarks?.get(beat) ?? (beat < currentBeat ? 'onTime' : undefined);
  return (
    <>
      <MeasureNotation
        score={score}
        measure={measure}
        currentBeat={currentBeat}
        isColored={noteNames !== undefined}
        mutedHand={mutedHand}
      />
      {measure.columns.map(({beat, x, chords}) =>
        chords.map(
          ({chord, staff}) =>
            staff.labelRow && (
              <ChordLabel
                key={`${beat} ${staff.hand}`}
                chord={chord}
                x={x}
                labelRow={staff.labelRow}
                staffSpace={score.staffSpace}
                noteNames={noteNames}
                mark={getMark(beat)}
              />
            ),
        ),
      )}
    </>
  );
});
