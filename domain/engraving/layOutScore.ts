import {getItemAt} from '../getItemAt';
import {listMeasures, type Hand, type Piece} from '../music/piece';
import {engraveVoice} from './engraveVoice';
import {getLabelWidth} from './labels';
import {
  layOutMeasure,
  type MeasureContent,
  type MeasureLayout,
} from './layOutMeasure';
import {getShapeBox, uniteBoxes, type Shape} from './shapes';
import {listSignatureGlyphs} from './signatures';
import {
  createBarLine,
  stackStaves,
  type StaffContent,
  type StaffLayout,
} from './staves';

export interface ScoreOptions {
  /** The hands whose staff has a row for labels. */
  readonly labelledHands: readonly Hand[];
  /** Character count of the language's longest note name. */
  readonly nameLength: number;
  readonly showsTimeSignature: boolean;
  /** Multiplies the distance between quarter notes. The default is 1. */
  readonly stretch?: number;
}

/** A piece on one line, in staff spaces. The staff lines start at x = 0; a brace lies left of that. */
export interface ScoreLayout {
  readonly width: number;
  readonly height: number;
  /** 0 on a single staff. */
  readonly braceWidth: number;
  readonly staves: readonly StaffLayout[];
  /** Clefs, key and time signatures, and the grand staff's opening line. */
  readonly headerShapes: readonly Shape[];
  readonly headerWidth: number;
  readonly beatWidth: number;
  readonly measures: readonly MeasureLayout[];
}

export const BOTH_HANDS: readonly Hand[] = ['right', 'left'];
const BRACE_WIDTH = 1.1;
const HEADER_PADDING = 0.3;
const MINIMUM_BEAT_WIDTH = 3;
/** Keeps quarter notes further apart than eighth notes, which their labels space. */
const BEAT_LABEL_GAP = 0.85;

function engraveMeasures(
  piece: Piece,
  hands: readonly Hand[],
): MeasureContent[] {
  let noteIndex = 0;
  return listMeasures(piece).map(measure => {
    const firstIndex = noteIndex;
    while ((piece.notes[noteIndex]?.startBeat ?? Infinity) < measure.endBeat) {
      noteIndex++;
    }
    const notes = piece.notes.slice(firstIndex, noteIndex);
    const voices = hands.map(hand =>
      engraveVoice(
        notes.filter(note => note.hand === hand),
        measure,
        piece,
      ),
    );
    return {...measure, voices};
  });
}

function listStaffContents(
  measures: readonly MeasureContent[],
  hands: readonly Hand[],
  {labelledHands, nameLength}: ScoreOptions,
): StaffContent[] {
  return hands.map((hand, index) => {
    const chords = measures.flatMap(
      ({voices}) => getItemAt(voices, index).chords,
    );
    if (!labelledHands.includes(hand)) {
      return {hand, chords};
    }
    // The grand staff is short of height, but a chord's inline labels would be too wide.
    const isInline =
      hands.length > 1 && chords.every(chord => chord.noteheads.length === 1);
    return {
      hand,
      chords,
      labelStyle: {arrangement: isInline ? 'inline' : 'stacked', nameLength},
    };
  });
}

function listHeaderShapes(
  piece: Piece,
  staves: readonly StaffLayout[],
  showsTimeSignature: boolean,
): Shape[] {
  const glyphs = staves.flatMap(({hand, top}) =>
    listSignatureGlyphs(piece, hand, showsTimeSignature).map(glyph => ({
      ...glyph,
      y: glyph.y + top,
    })),
  );
  return staves.length > 1 ? [createBarLine(staves, 0), ...glyphs] : glyphs;
}

/** Engraves a piece: the right hand on a treble staff, the left on a bass staff, both on a grand staff. */
export function layOutScore(piece: Piece, options: ScoreOptions): ScoreLayout {
  const hands = piece.hands === 'both' ? BOTH_HANDS : [piece.hands];
  const contents = engraveMeasures(piece, hands);
  const {staves, height} = stackStaves(
    listStaffContents(contents, hands, options),
  );
  const headerShapes = listHeaderShapes(
    piece,
    staves,
    options.showsTimeSignature,
  );
  const headerWidth =
    uniteBoxes(headerShapes.map(getShapeBox)).right + HEADER_PADDING;
  const labelledBeatWidths = staves.map(({labelRow}) =>
    labelRow ? getLabelWidth(labelRow, false) + BEAT_LABEL_GAP : 0,
  );
  const beatWidth =
    Math.max(MINIMUM_BEAT_WIDTH, ...labelledBeatWidths) *
    (options.stretch ?? 1);

  let width = headerWidth;
  const measures = contents.map((content, index) => {
    const isLast = index === contents.length - 1;
    const measure = layOutMeasure(content, {
      staves,
      left: width,
      beatWidth,
      isLast,
    });
    width = measure.right;
    return measure;
  });
  const braceWidth = staves.length > 1 ? BRACE_WIDTH : 0;
  return {
    width,
    height,
    braceWidth,
    staves,
    headerShapes,
    headerWidth,
    beatWidth,
    measures,
  };
}
