import {getItemAt} from '../getItemAt';
import type {BeatRange} from '../music/piece';
import type {Chord} from './engraveChord';
import type {Voice} from './engraveVoice';
import {getChordLabelWidth} from './labels';
import {MEASURE_REST} from './rests';
import type {BeamShape, GlyphShape, Shape} from './shapes';
import {createBarLine, type StaffLayout} from './staves';
import {STEM_THICKNESS} from './stems';

/** A chord whose coordinates start at its column's x and its staff's top. */
export interface StaffChord {
  readonly chord: Chord;
  readonly staff: StaffLayout;
}

/** Everything that starts on one beat. It has no chords where only rests start. */
export interface Column {
  readonly beat: number;
  readonly x: number;
  /** The extent of the notes and labels on each side of `x`. */
  readonly leftWidth: number;
  readonly rightWidth: number;
  readonly chords: readonly StaffChord[];
}

interface Beam extends BeamShape {
  readonly staff: StaffLayout;
  /** The start beat of the second note. */
  readonly lastBeat: number;
}

export interface MeasureLayout extends BeatRange {
  readonly left: number;
  readonly right: number;
  readonly columns: readonly Column[];
  readonly beams: readonly Beam[];
  /** Rests and bar lines. */
  readonly shapes: readonly Shape[];
}

/** A measure before horizontal spacing, with one voice for each staff. */
export interface MeasureContent extends BeatRange {
  readonly voices: readonly Voice[];
}

interface MeasureContext {
  readonly staves: readonly StaffLayout[];
  readonly left: number;
  /** The distance between two quarter notes. */
  readonly beatWidth: number;
  readonly isLast: boolean;
}

/** Clear space on each side of a column. The playhead's outline runs through it. */
export const COLUMN_PADDING = 0.3;
const MINIMUM_HALF_WIDTH = 0.9;
const BAR_LINE_PADDING = 0.45;
/** Doubling a duration widens its space by less than double, as in printed music. */
const SPACING_EXPONENT = 0.7;
const FINAL_BAR_THICKNESS = 0.45;
const FINAL_BAR_GAP = 0.35;

function createColumn(
  beat: number,
  chords: readonly StaffChord[],
  getX: (leftWidth: number) => number,
): Column {
  let leftWidth = MINIMUM_HALF_WIDTH;
  let rightWidth = MINIMUM_HALF_WIDTH;
  for (const {chord, staff} of chords) {
    const notes = chord.noteheads.map(head => head.note);
    const labelWidth = staff.labelRow
      ? getChordLabelWidth(notes, staff.labelRow)
      : 0;
    leftWidth = Math.max(leftWidth, -chord.box.left, labelWidth / 2);
    rightWidth = Math.max(rightWidth, chord.box.right, labelWidth / 2);
  }
  return {beat, x: getX(leftWidth), leftWidth, rightWidth, chords};
}

/** Returns the chords of all staves for each beat at which a chord or a rest starts, in beat order. */
function groupChordsByBeat(
  {startBeat, voices}: MeasureContent,
  staves: readonly StaffLayout[],
): [number, StaffChord[]][] {
  const groups = new Map<number, StaffChord[]>([[startBeat, []]]);
  voices.forEach(({chords, rests}, staffIndex) => {
    const staff = getItemAt(staves, staffIndex);
    for (const chord of chords) {
      groups.set(chord.startBeat, [
        ...(groups.get(chord.startBeat) ?? []),
        {chord, staff},
      ]);
    }
    for (const rest of rests) {
      groups.set(rest.startBeat, groups.get(rest.startBeat) ?? []);
    }
  });
  return [...groups].sort(
    ([firstBeat], [secondBeat]) => firstBeat - secondBeat,
  );
}

function getDurationWidth(durationBeats: number, beatWidth: number): number {
  return beatWidth * durationBeats ** SPACING_EXPONENT;
}

/** Spaces columns by duration, and further apart where their contents need it. */
function spaceColumns(
  content: MeasureContent,
  {staves, left, beatWidth}: MeasureContext,
): Column[] {
  const columns: Column[] = [];
  for (const [beat, chords] of groupChordsByBeat(content, staves)) {
    const previous = columns[columns.length - 1];
    const getX = (leftWidth: number) => {
      if (!previous) {
        return left + BAR_LINE_PADDING + COLUMN_PADDING + leftWidth;
      }
      const contentWidth = previous.rightWidth + 2 * COLUMN_PADDING + leftWidth;
      return (
        previous.x +
        Math.max(
          contentWidth,
          getDurationWidth(beat - previous.beat, beatWidth),
        )
      );
    };
    columns.push(createColumn(beat, chords, getX));
  }
  return columns;
}

function listBeams(columns: readonly Column[], staff: StaffLayout): Beam[] {
  const beams: Beam[] = [];
  let start;
  for (const {beat, x, chords} of columns) {
    const anchor = chords.find(item => item.staff === staff)?.chord.beamAnchor;
    if (!anchor) {
      continue;
    }
    const point = {x: x + anchor.x, y: staff.top + anchor.y};
    if (start) {
      const end = {x: point.x + STEM_THICKNESS, y: point.y};
      beams.push({kind: 'beam', start, end, staff, lastBeat: beat});
    }
    start = start ? undefined : point;
  }
  return beams;
}

function positionRests(
  {rests, hasMeasureRest}: Voice,
  staff: StaffLayout,
  columns: readonly Column[],
  centerX: number,
): GlyphShape[] {
  const positionGlyph = (glyph: GlyphShape, x: number) => ({
    ...glyph,
    x: glyph.x + x,
    y: glyph.y + staff.top,
  });
  if (hasMeasureRest) {
    return [positionGlyph(MEASURE_REST, centerX)];
  }
  return rests.map(({glyph, startBeat}) => {
    const columnIndex = columns.findIndex(({beat}) => beat === startBeat);
    return positionGlyph(glyph, getItemAt(columns, columnIndex).x);
  });
}

export function layOutMeasure(
  content: MeasureContent,
  context: MeasureContext,
): MeasureLayout {
  const {startBeat, endBeat, voices} = content;
  const {staves, left, beatWidth, isLast} = context;
  const columns = spaceColumns(content, context);
  const last = getItemAt(columns, columns.length - 1);
  const barLineX =
    last.x +
    Math.max(
      last.rightWidth + COLUMN_PADDING + BAR_LINE_PADDING,
      getDurationWidth(endBeat - last.beat, beatWidth) - MINIMUM_HALF_WIDTH,
    );
  const right = isLast
    ? barLineX + FINAL_BAR_GAP + FINAL_BAR_THICKNESS
    : barLineX;
  const shapes: Shape[] = staves.flatMap((staff, index) =>
    positionRests(
      getItemAt(voices, index),
      staff,
      columns,
      (left + barLineX) / 2,
    ),
  );
  shapes.push(createBarLine(staves, barLineX));
  if (isLast) {
    shapes.push(createBarLine(staves, right, FINAL_BAR_THICKNESS));
  }
  const beams = staves.flatMap(staff => listBeams(columns, staff));
  return {startBeat, endBeat, left, right, columns, beams, shapes};
}
