import {memo, useDeferredValue, useMemo} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {PALETTES, PINK} from '../../config/theme';
import {fitScrollingScore, type Size} from '../../domain/engraving/fitScore';
import {
  COLUMN_PADDING,
  type Column,
} from '../../domain/engraving/layOutMeasure';
import {BOTH_HANDS, layOutScore} from '../../domain/engraving/layOutScore';
import {
  createScrollTrack,
  getVisibleMeasureRange,
} from '../../domain/engraving/scrolling';
import type {Hand, Piece} from '../../domain/music/piece';
import {getPitchCharacter} from '../../domain/music/pitch';
import type {StepMark} from '../../domain/play/timingVerdict';
import {Measure} from './Measure';
import {Playhead} from './Playhead';
import {ScoreFrame} from './ScoreFrame';
import {ScrollingScore} from './ScrollingScore';
import {getLongestNameLength, useNoteNames} from './useNoteNames';

interface StaffProps extends Size {
  /** Laid out once for each object, so the caller keeps its identity stable. */
  readonly piece: Piece;
  /** The beat under the playhead. It is negative during a count-in. */
  readonly playheadBeat: SharedValue<number>;
  /** The start beat of the current step. Earlier notes are shown as played. */
  readonly currentBeat: number;
  /** False in reading mode. */
  readonly showsNoteNames?: boolean;
  /** By start beat. A played step without an entry gets a star. */
  readonly stepMarks?: ReadonlyMap<number, StepMark>;
  /** The hand that the child does not play. */
  readonly mutedHand?: Hand;
}

/** In staff spaces. */
const MINIMUM_PLAYHEAD_HALF_WIDTH = 1.5;

function getPlayheadWidth(columnWidth = 0): number {
  return Math.max(
    MINIMUM_PLAYHEAD_HALF_WIDTH,
    columnWidth + COLUMN_PADDING * 1.5,
  );
}

/** Returns the light colour of the column's highest labelled note. */
function getPlayheadColor(column: Column | undefined): string {
  const noteheads =
    column?.chords.find(({staff}) => staff.labelRow)?.chord.noteheads ?? [];
  const highestNote = noteheads[noteheads.length - 1]?.note;
  return highestNote
    ? PALETTES[getPitchCharacter(highestNote)].light
    : PINK.light;
}

/** The inside of the staff card: fixed signatures and playhead, and notes that slide under it. */
export const Staff = memo(function StaffView({
  piece,
  width,
  height,
  playheadBeat,
  currentBeat,
  showsNoteNames = true,
  stepMarks,
  mutedHand,
}: StaffProps) {
  const noteNames = useNoteNames();
  const nameLength = showsNoteNames ? getLongestNameLength(noteNames) : 1;
  const layout = useMemo(() => {
    const labelledHands = BOTH_HANDS.filter(hand => hand !== mutedHand);
    return layOutScore(piece, {
      labelledHands,
      nameLength,
      showsTimeSignature: true,
    });
  }, [piece, mutedHand, nameLength]);
  const score = useMemo(
    () => fitScrollingScore(layout, {width, height}),
    [layout, width, height],
  );
  const track = useMemo(() => createScrollTrack(score), [score]);

  // Measures mount and unmount in a later render than the key press that brings them near.
  // The screen's first render has one measure, and the others follow it.
  const visibleRange = getVisibleMeasureRange(score, track, currentBeat);
  const firstIndex = useDeferredValue(visibleRange.firstIndex);
  const lastIndex = useDeferredValue(visibleRange.lastIndex, firstIndex);
  const {stepColumns} = track;
  const column =
    stepColumns.find(({beat}) => beat >= currentBeat) ??
    stepColumns[stepColumns.length - 1];

  return (
    <ScoreFrame score={score} width={width} height={height}>
      <Playhead
        score={score}
        x={track.playheadX}
        leftWidth={getPlayheadWidth(column?.leftWidth)}
        rightWidth={getPlayheadWidth(column?.rightWidth)}
        fillColor={getPlayheadColor(showsNoteNames ? column : undefined)}
      />
      <ScrollingScore score={score} track={track} playheadBeat={playheadBeat}>
        {layout.measures.slice(firstIndex, lastIndex + 1).map(measure => (
          <Measure
            key={measure.startBeat}
            score={score}
            measure={measure}
            // Clamped, so that only the measure that holds the current step re-renders.
            currentBeat={Math.min(
              Math.max(currentBeat, measure.startBeat),
              measure.endBeat,
            )}
            noteNames={showsNoteNames ? noteNames : undefined}
            stepMarks={stepMarks}
            mutedHand={mutedHand}
          />
        ))}
      </ScrollingScore>
    </ScoreFrame>
  );
});
