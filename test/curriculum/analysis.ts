import {getItemAt} from '../../domain/getItemAt';
import {
  listMeasures,
  selectHand,
  type Hand,
  type Note,
  type Piece,
} from '../../domain/music/piece';
import {
  getDiatonicIndex,
  isBlackKey,
  LETTERS_PER_OCTAVE,
  type Pitch,
} from '../../domain/music/pitch';
import {CHORDS, type Chord} from './syllabus';

const ACCIDENTALS = {[-1]: 'b', 0: '', 1: '#'};

/** MIDI 66 with alteration 1 gives 'F#'. */
export function getToneName(pitch: Pitch): string {
  const letter = 'CDEFGAB'[getDiatonicIndex(pitch) % LETTERS_PER_OCTAVE];
  return `${letter}${ACCIDENTALS[pitch.alteration]}`;
}

/** MIDI 66 with alteration 1 gives 'F#4'. */
export function getPitchName(pitch: Pitch): string {
  const octave = Math.floor(getDiatonicIndex(pitch) / LETTERS_PER_OCTAVE) - 1;
  return `${getToneName(pitch)}${octave}`;
}

export function getChordName(notes: readonly Note[]): string {
  return notes.map(getPitchName).join('+');
}

/** Returns the interval's number: 1 for a repeat, 2 for a step, 8 for an octave. */
export function getInterval(from: Pitch, to: Pitch): number {
  return Math.abs(getDiatonicIndex(to) - getDiatonicIndex(from)) + 1;
}

export function getNoteEndBeat(note: Note): number {
  return note.startBeat + note.durationBeats;
}

export function isOverlapping(first: Note, second: Note): boolean {
  return (
    first.startBeat < getNoteEndBeat(second) &&
    second.startBeat < getNoteEndBeat(first)
  );
}

export function listSoundingNotes(
  notes: readonly Note[],
  beat: number,
): Note[] {
  return notes.filter(
    note => note.startBeat <= beat && beat < getNoteEndBeat(note),
  );
}

export function listPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [getItemAt(items, index), item]);
}

export function getLast<Item>(items: readonly Item[]): Item {
  return getItemAt(items, items.length - 1);
}

export function listHandNotes(piece: Piece, hand: Hand): readonly Note[] {
  return selectHand(piece, hand).notes;
}

/** Groups the notes that start together. */
export function groupByOnset(notes: readonly Note[]): Note[][] {
  const onsets = [...new Set(notes.map(note => note.startBeat))];
  return onsets.map(beat => notes.filter(note => note.startBeat === beat));
}

/** Returns the `notes` of each of the piece's measures, the pickup included. */
export function groupByMeasure(piece: Piece, notes: readonly Note[]): Note[][] {
  return listMeasures(piece).map(({startBeat, endBeat}) =>
    notes.filter(
      note => note.startBeat >= startBeat && note.startBeat < endBeat,
    ),
  );
}

export function countFullMeasures(piece: Piece): number {
  return listMeasures(piece).length - (piece.pickupBeats > 0 ? 1 : 0);
}

/** Counts the white keys from the lowest to the highest note. A black key at either end counts its outer neighbor. */
export function countWhiteKeys({notes}: Piece): number {
  const midiNotes = notes.map(note => note.midi);
  const lowest = Math.min(...midiNotes);
  const highest = Math.max(...midiNotes);
  const keys = Array.from(
    {length: highest - lowest + 1},
    (_, index) => lowest + index,
  );
  return (
    keys.filter(midi => !isBlackKey(midi)).length +
    [lowest, highest].filter(isBlackKey).length
  );
}

interface Pattern {
  readonly name: 'broken' | 'waltz' | 'Alberti';
  readonly chord: Chord;
  readonly fingers: string;
}

/** Each pattern's beats, as indices into the chord's low, middle and high note. */
const PATTERN_SHAPES = [
  {name: 'broken', shape: '0:1 1:1 2:1', beatsPerMeasure: 3},
  {name: 'broken', shape: '0:1 1:1 2:2', beatsPerMeasure: 4},
  {name: 'waltz', shape: '0:1 1+2:1 1+2:1', beatsPerMeasure: 3},
  {name: 'Alberti', shape: '0:1 2:1 1:1 2:1', beatsPerMeasure: 4},
] as const;

const CHORD_INDEX_PATTERN = /\d(?=[:+])/g;

/** Returns the pattern that one measure of left-hand notes plays, if any. */
function findPattern(
  notes: readonly Note[],
  piece: Piece,
): Pattern | undefined {
  const text = groupByOnset(notes)
    .map(group => `${getChordName(group)}:${getLast(group).durationBeats}`)
    .join(' ');
  for (const chord of CHORDS) {
    const names = chord.name.split('+');
    const match = PATTERN_SHAPES.find(
      ({shape, beatsPerMeasure}) =>
        beatsPerMeasure === piece.beatsPerMeasure &&
        shape.replace(CHORD_INDEX_PATTERN, index =>
          getItemAt(names, Number(index)),
        ) === text,
    );
    if (match) {
      const fingers = [...match.shape.matchAll(CHORD_INDEX_PATTERN)]
        .map(([index]) => chord.fingers[Number(index)])
        .join('');
      return {name: match.name, chord, fingers};
    }
  }
  return undefined;
}

/** One left-hand note, block chord, or whole measure of a pattern. */
export interface Figure {
  readonly notes: readonly Note[];
  readonly pattern?: Pattern;
  /** Undefined for a single note, a fifth or an unknown chord. */
  readonly chord?: Chord;
}

export function listLeftFigures(piece: Piece): Figure[] {
  return groupByMeasure(piece, listHandNotes(piece, 'left')).flatMap(
    (measure): Figure[] => {
      const pattern = findPattern(measure, piece);
      if (pattern) {
        return [{notes: measure, pattern, chord: pattern.chord}];
      }
      return groupByOnset(measure).map(notes => ({
        notes,
        chord: CHORDS.find(chord => chord.name === getChordName(notes)),
      }));
    },
  );
}

/** Returns the left-hand notes that belong to no chord or pattern. */
export function listLeftSingleNotes(piece: Piece): Note[] {
  return listLeftFigures(piece).flatMap(({notes}) =>
    notes.length === 1 ? notes : [],
  );
}

/** Returns the right hand, and the left hand's single notes where it plays alone. Empty for chords or patterns alone. */
export function listMelodyNotes(piece: Piece): Note[] {
  const rightNotes = listHandNotes(piece, 'right');
  const soloNotes = listLeftSingleNotes(piece).filter(
    note => !rightNotes.some(rightNote => isOverlapping(note, rightNote)),
  );
  return [...rightNotes, ...soloNotes].sort(
    (a, b) => a.startBeat - b.startBeat,
  );
}

/** Returns the durations and the semitones between the notes, so that a transposition gives the same text. */
export function getContour(notes: readonly Note[]): string {
  return notes
    .map((note, index) => {
      const semitoneCount = note.midi - (notes[index - 1] ?? note).midi;
      return `${semitoneCount}:${note.durationBeats}`;
    })
    .join(' ');
}
