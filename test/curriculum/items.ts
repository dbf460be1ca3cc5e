import {listMeasures, type Note, type Piece} from '../../domain/music/piece';
import {
  getChordName,
  getLast,
  getNoteEndBeat,
  getPitchName,
  groupByMeasure,
  isOverlapping,
  listHandNotes,
  listLeftFigures,
  listLeftSingleNotes,
  listMelodyNotes,
  listPairs,
} from './analysis';

/** The bass notes whose order of introduction the syllabus fixes. */
const ORDERED_BASS_NOTES = ['C3', 'G3', 'F3', 'D3'];

/** Returns the lengths of one hand's rests. A wholly silent measure has none. */
function listRestLengths(piece: Piece, notes: readonly Note[]): number[] {
  const measures = groupByMeasure(piece, notes);
  return listMeasures(piece).flatMap(({startBeat, endBeat}, index) => {
    const measure = measures[index] ?? [];
    const [first] = measure;
    if (!first) {
      return [];
    }
    const gaps = [
      first.startBeat - startBeat,
      ...listPairs(measure).map(
        ([from, to]) => to.startBeat - getNoteEndBeat(from),
      ),
      endBeat - getNoteEndBeat(getLast(measure)),
    ];
    // Three silent beats are written as a half rest and a quarter rest.
    return gaps
      .filter(gap => gap > 0)
      .flatMap(gap => (gap === 3 ? [2, 1] : [gap]));
  });
}

/** Returns the piece's pitches, values, rests, meter and pickup. */
export function listReadingItems(piece: Piece): string[] {
  return [
    `meter ${piece.beatsPerMeasure}/4`,
    ...(piece.pickupBeats > 0 ? ['pickup'] : []),
    ...piece.notes.map(note => `pitch ${getPitchName(note)}`),
    ...piece.notes.map(note => `value ${note.durationBeats}`),
    ...(['right', 'left'] as const)
      .flatMap(hand => listRestLengths(piece, listHandNotes(piece, hand)))
      .map(length => `rest ${length}`),
  ];
}

/** An eighth note shares its beat with a second one, or follows a dotted quarter. */
function hasLoneEighth(line: readonly Note[]): boolean {
  return line.some((note, index) => {
    const isOnBeat = Number.isInteger(note.startBeat);
    const partner = line[isOnBeat ? index + 1 : index - 1];
    const partnerBeats = isOnBeat ? [0.5] : [0.5, 1.5];
    return (
      note.durationBeats === 0.5 &&
      !partnerBeats.includes(partner?.durationBeats ?? 0)
    );
  });
}

function listChordItems(piece: Piece): string[] {
  return listLeftFigures(piece).flatMap(({notes, pattern}) => {
    if (!pattern) {
      return notes.length > 1 ? [`chord ${getChordName(notes)}`] : [];
    }
    // The Alberti bass comes after every key has been taught.
    const {name, chord} = pattern;
    return [
      `chord ${chord.name}`,
      name === 'Alberti' ? name : `${name} in ${chord.key}`,
    ];
  });
}

function listCoordinationItems(piece: Piece): string[] {
  if (piece.hands !== 'both') {
    return [];
  }
  const rightNotes = listHandNotes(piece, 'right');
  const lastNote = getLast(rightNotes);
  const isUnderMelody = (note: Note) =>
    rightNotes.some(
      rightNote => rightNote !== lastNote && isOverlapping(note, rightNote),
    );
  const leftNotes = listHandNotes(piece, 'left');
  const bassNotes = listLeftSingleNotes(piece).filter(isUnderMelody);
  const conditions = {
    'both hands': true,
    'last note together': leftNotes.some(note => isOverlapping(note, lastNote)),
    accompaniment: leftNotes.some(isUnderMelody),
    'moving bass': groupByMeasure(piece, bassNotes).some(
      measure => measure.length > 1,
    ),
  };
  return [
    ...Object.entries(conditions).flatMap(([item, isUsed]) =>
      isUsed ? [item] : [],
    ),
    ...bassNotes
      .map(getPitchName)
      .filter(name => ORDERED_BASS_NOTES.includes(name))
      .map(name => `bass ${name}`),
  ];
}

/** Returns everything in the piece that a child must have been taught. */
export function listItems(piece: Piece): Set<string> {
  return new Set([
    ...listReadingItems(piece),
    ...(hasLoneEighth(listMelodyNotes(piece)) ? ['lone eighth note'] : []),
    ...listChordItems(piece),
    ...listCoordinationItems(piece),
    ...(piece.keySignature === 0
      ? []
      : [`key signature ${piece.keySignature}`]),
  ]);
}
