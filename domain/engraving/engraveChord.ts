import {getItemAt} from '../getItemAt';
import type {Note} from '../music/piece';
import {ACCIDENTAL_GLYPHS} from './accidentals';
import {
  createGlyph,
  doBoxesOverlap,
  getGlyphWidth,
  getShapeBox,
  uniteBoxes,
  type Box,
  type GlyphName,
  type GlyphShape,
  type LineShape,
  type Point,
  type Shape,
} from './shapes';
import {getStaffY, STAFF_HEIGHT} from './staffPosition';
import {
  getBeamedStem,
  getStem,
  STEM_THICKNESS,
  type Stem,
  type StemDirection,
} from './stems';

interface Notehead extends GlyphShape {
  readonly note: Note;
}

/** One hand's notes that start together, centred on x = 0, with y = 0 on the staff's top line. */
export interface Chord {
  readonly startBeat: number;
  /** From the lowest note to the highest. */
  readonly noteheads: readonly Notehead[];
  /** Ledger lines, accidentals, dots, stem and flag. */
  readonly shapes: readonly Shape[];
  /** Where the beam's centre line meets the stem, if the chord is beamed. */
  readonly beamAnchor?: Point;
  readonly box: Box;
}

const LEDGER_LINE_EXTENSION = 0.4;
const LEDGER_LINE_THICKNESS = 0.14;
const ACCIDENTAL_GAP = 0.2;
const DOT_GAP = 0.35;
const DOTTED_DURATIONS_BEATS = [1.5, 3];
/** Bravura's stem anchor, from the notehead's centre towards the tip. */
const STEM_ANCHOR_OFFSET = 0.168;
/** Keeps a stem's square end inside its sloping beam. */
const BEAM_INSET = 0.2;

function getNoteheadName(durationBeats: number): GlyphName {
  if (durationBeats >= 4) {
    return 'noteheadWhole';
  }
  return durationBeats >= 2 ? 'noteheadHalf' : 'noteheadBlack';
}

/** Of two noteheads a second apart, the one nearer to the tip moves across the stem. */
function positionNoteheads(
  notes: readonly Note[],
  name: GlyphName,
  direction: StemDirection,
): Notehead[] {
  const width = getGlyphWidth(name);
  const notesFromBase = direction < 0 ? notes : [...notes].reverse();
  let undisplacedY = Infinity;
  const noteheads = notesFromBase.map((note): Notehead => {
    const y = getStaffY(note, note.hand);
    const isDisplaced = Math.abs(y - undisplacedY) < 1;
    undisplacedY = isDisplaced ? undisplacedY : y;
    const offset = isDisplaced ? -direction * (width - STEM_THICKNESS) : 0;
    return {kind: 'glyph', name, x: offset - width / 2, y, note};
  });
  return direction < 0 ? noteheads : noteheads.reverse();
}

function createLedgerLine(
  y: number,
  noteheads: readonly Notehead[],
): LineShape {
  const outerHeads = noteheads.filter(head =>
    y < 0 ? head.y <= y : head.y >= y,
  );
  const {left, right} = uniteBoxes(outerHeads.map(getShapeBox));
  return {
    kind: 'ledgerLine',
    left: left - LEDGER_LINE_EXTENSION,
    top: y - LEDGER_LINE_THICKNESS / 2,
    right: right + LEDGER_LINE_EXTENSION,
    bottom: y + LEDGER_LINE_THICKNESS / 2,
  };
}

function listLedgerLines(
  noteheads: readonly Notehead[],
  noteYs: readonly number[],
): LineShape[] {
  const lines: LineShape[] = [];
  for (let y = -1; y >= Math.min(...noteYs); y--) {
    lines.push(createLedgerLine(y, noteheads));
  }
  for (let y = STAFF_HEIGHT + 1; y <= Math.max(...noteYs); y++) {
    lines.push(createLedgerLine(y, noteheads));
  }
  return lines;
}

/** Positions accidentals from the top down, each as far right as the `obstacles` and the earlier ones allow. */
function listAccidentals(
  noteheads: readonly Notehead[],
  obstacles: readonly Shape[],
): GlyphShape[] {
  const accidentals: GlyphShape[] = [];
  for (const {note, x, y} of [...noteheads].reverse()) {
    const name = ACCIDENTAL_GLYPHS[note.alteration];
    const advance = getGlyphWidth(name) + ACCIDENTAL_GAP;
    const boxesFromRight = [...obstacles, ...accidentals]
      .map(getShapeBox)
      .sort((first, second) => second.right - first.right);
    let glyph = createGlyph(name, x - advance, y);
    for (const box of boxesFromRight) {
      if (doBoxesOverlap(box, {...getShapeBox(glyph), right: Infinity})) {
        glyph = createGlyph(name, Math.min(glyph.x, box.left - advance), y);
      }
    }
    accidentals.push(glyph);
  }
  return accidentals;
}

/** A dot sits in its note's space or the one above, or the one below where that is taken. */
function listDots(noteheads: readonly Notehead[]): GlyphShape[] {
  const x = uniteBoxes(noteheads.map(getShapeBox)).right + DOT_GAP;
  let previousY = -Infinity;
  return [...noteheads].reverse().map(({y}) => {
    previousY = Math.max(Math.ceil(y) - 0.5, previousY + 1);
    return createGlyph('augmentationDot', x, previousY);
  });
}

function createStemLine(
  {direction, tipY}: Stem,
  noteYs: readonly number[],
): LineShape {
  const halfHeadWidth = getGlyphWidth('noteheadBlack') / 2;
  const left = direction < 0 ? halfHeadWidth - STEM_THICKNESS : -halfHeadWidth;
  const baseY = direction < 0 ? Math.max(...noteYs) : Math.min(...noteYs);
  const anchorY = baseY + direction * STEM_ANCHOR_OFFSET;
  return {
    kind: 'stem',
    left,
    top: Math.min(anchorY, tipY),
    right: left + STEM_THICKNESS,
    bottom: Math.max(anchorY, tipY),
  };
}

function listNoteYs(notes: readonly Note[]): number[] {
  return notes.map(note => getStaffY(note, note.hand));
}

/** Engraves `notes`, which are sorted by pitch. `beamPartner` is the chord at the other end of their beam. */
export function engraveChord(
  notes: readonly Note[],
  accidentalNotes: ReadonlySet<Note>,
  beamPartner?: readonly Note[],
): Chord {
  const {startBeat, durationBeats} = getItemAt(notes, 0);
  const name = getNoteheadName(durationBeats);
  const noteYs = listNoteYs(notes);
  const hasFlag = durationBeats < 1 && !beamPartner;
  const stem = beamPartner
    ? getBeamedStem(noteYs, listNoteYs(beamPartner))
    : getStem(noteYs, hasFlag);
  const stemLine = createStemLine(stem, noteYs);
  const noteheads = positionNoteheads(notes, name, stem.direction);

  const shapes: Shape[] = listLedgerLines(noteheads, noteYs);
  if (name !== 'noteheadWhole') {
    shapes.push(stemLine);
  }
  if (hasFlag) {
    const flagName = stem.direction < 0 ? 'flag8thUp' : 'flag8thDown';
    shapes.push(createGlyph(flagName, stemLine.left, stem.tipY));
  }
  if (DOTTED_DURATIONS_BEATS.includes(durationBeats)) {
    shapes.push(...listDots(noteheads));
  }
  const alteredHeads = noteheads.filter(({note}) => accidentalNotes.has(note));
  if (alteredHeads.length > 0) {
    shapes.push(...listAccidentals(alteredHeads, [...noteheads, ...shapes]));
  }
  const beamAnchor = beamPartner && {
    x: stemLine.left,
    y: stem.tipY - stem.direction * BEAM_INSET,
  };
  const box = uniteBoxes([...noteheads, ...shapes].map(getShapeBox));
  return {startBeat, noteheads, shapes, beamAnchor, box};
}
