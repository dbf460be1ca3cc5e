import {memo} from 'react';
import {Path} from 'react-native-svg';
import {COLORS, PALETTES} from '../../config/theme';
import type {FittedScore} from '../../domain/engraving/fitScore';
import type {
  MeasureLayout,
  StaffChord,
} from '../../domain/engraving/layOutMeasure';
import {formatPath} from '../../domain/engraving/shapes';
import type {StaffLayout} from '../../domain/engraving/staves';
import type {Hand, Note} from '../../domain/music/piece';
import {getPitchCharacter} from '../../domain/music/pitch';
import {ScoreCanvas} from './ScoreCanvas';

interface MeasureNotationProps {
  readonly score: FittedScore;
  readonly measure: MeasureLayout;
  /** Notes that start before this beat are faded. */
  readonly currentBeat: number;
  readonly isColored: boolean;
  readonly mutedHand?: Hand;
}

interface ChordNotationProps extends StaffChord {
  readonly x: number;
  readonly isColored: boolean;
  readonly isMuted: boolean;
  readonly isPlayed: boolean;
}

const PLAYED_OPACITY = 0.5;
const MUTED_COLOR = '#A0AEC0';
/** In staff spaces. */
const NOTEHEAD_OUTLINE_WIDTH = 0.09;

function getInkColor(isMuted: boolean): string {
  return isMuted ? MUTED_COLOR : COLORS.textPrimary;
}

function getOpacity(isPlayed: boolean): number {
  return isPlayed ? PLAYED_OPACITY : 1;
}

function getNoteheadColors(note: Note) {
  const {base, dark} = PALETTES[getPitchCharacter(note)];
  return {fill: base, stroke: dark};
}

const ChordNotation = memo(function ChordNotationView({
  chord,
  staff,
  x,
  isColored,
  isMuted,
  isPlayed,
}: ChordNotationProps) {
  const origin = {x, y: staff.top};
  const opacity = getOpacity(isPlayed);
  const inkColor = getInkColor(isMuted);
  if (isMuted || !isColored) {
    return (
      <Path
        d={formatPath([...chord.shapes, ...chord.noteheads], origin)}
        fill={inkColor}
        opacity={opacity}
      />
    );
  }
  return (
    <>
      {chord.shapes.length > 0 && (
        <Path
          d={formatPath(chord.shapes, origin)}
          fill={inkColor}
          opacity={opacity}
        />
      )}
      {chord.noteheads.map(notehead => (
        <Path
          key={notehead.note.midi}
          d={formatPath([notehead], origin)}
          {...getNoteheadColors(notehead.note)}
          strokeWidth={NOTEHEAD_OUTLINE_WIDTH}
          opacity={opacity}
        />
      ))}
    </>
  );
});

const ShapePath = memo(function ShapePathView({
  shapes,
}: Pick<MeasureLayout, 'shapes'>) {
  return <Path d={formatPath(shapes)} fill={COLORS.textPrimary} />;
});

/** One measure's notes, rests and bar line. Android rasterises each Svg, so a press repaints only this one. */
export const MeasureNotation = memo(function MeasureNotationView({
  score,
  measure,
  currentBeat,
  isColored,
  mutedHand,
}: MeasureNotationProps) {
  const box = {
    left: measure.left,
    top: 0,
    right: measure.right,
    bottom: score.layout.height,
  };
  const isMuted = (staff: StaffLayout) => staff.hand === mutedHand;
  return (
    <ScoreCanvas box={box} staffSpace={score.staffSpace}>
      <ShapePath shapes={measure.shapes} />
      {measure.columns.map(({beat, x, chords}) =>
        chords.map(({chord, staff}) => (
          <ChordNotation
            key={`${beat} ${staff.hand}`}
            chord={chord}
            staff={staff}
            x={x}
            isColored={isColored}
            isMuted={isMuted(staff)}
            isPlayed={beat < currentBeat}
          />
        )),
      )}
      {measure.beams.map(beam => (
        <Path
          key={`${beam.lastBeat} ${beam.staff.hand}`}
          d={formatPath([beam])}
          fill={getInkColor(isMuted(beam.staff))}
          opacity={getOpacity(beam.lastBeat < currentBeat)}
        />
      ))}
    </ScoreCanvas>
  );
});
