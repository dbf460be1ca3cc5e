import {getLessonId} from '../../domain/course';
import type {Hand, Note} from '../../domain/music/piece';
import {getInterval, getPitchName} from './analysis';

/** The keys under a hand that does not move. A scale is several positions, joined by crossings. */
export interface Position {
  readonly name: string;
  readonly hand: Hand;
  readonly firstLessonId: number;
  /** The letters on which a melody in this position may end. */
  readonly tonics: string;
  /** Pitch and finger pairs, such as `C4:1`. */
  readonly keys: readonly string[];
}

type PositionRow = readonly [
  name: string,
  stageId: number,
  order: number,
  tonics: string,
  keys: string,
];

const RIGHT_POSITIONS: readonly PositionRow[] = [
  ['RC', 1, 1, 'C', 'C4:1 D4:2 E4:3 F4:4 G4:5'],
  ['RP', 6, 1, 'CDFG', 'C4:1 D4:2 F4:3 G4:4 A4:5'],
  ['RG', 10, 1, 'G', 'G4:1 A4:2 B4:3 C5:4 D5:5'],
  ['RD', 11, 1, 'D', 'D4:1 E4:2 F#4:3 G4:4 A4:5'],
  ['RF', 11, 7, 'F', 'F4:1 G4:2 A4:3 Bb4:4 C5:5'],
  ['RA', 18, 1, 'A', 'A4:1 B4:2 C5:3 D5:4 D#5:4 E5:5'],
  ['C scale', 16, 1, 'C', 'B3:2'],
  ['C scale', 16, 1, 'C', 'C4:1 D4:2 E4:3'],
  ['C scale', 16, 1, 'C', 'F4:1 G4:2 A4:3 B4:4 C5:5'],
  ['G scale', 17, 7, 'G', 'F#4:2'],
  ['G scale', 17, 7, 'G', 'G4:1 A4:2 B4:3'],
  ['G scale', 17, 7, 'G', 'C5:1 D5:2 E5:3 F#5:4 G5:5'],
  ['A minor scale', 18, 3, 'A', 'G#4:2'],
  ['A minor scale', 18, 3, 'A', 'A4:1 B4:2 C5:3'],
  ['A minor scale', 18, 7, 'A', 'D5:1 E5:2 F5:3 G5:4 A5:5'],
];

const LEFT_POSITIONS: readonly PositionRow[] = [
  ['LC', 3, 1, 'C', 'C3:5 D3:4 E3:3 F3:2 G3:1'],
  ['LM', 4, 1, 'C', 'F3:5 G3:4 A3:3 B3:2 C4:1'],
  ['LG', 10, 1, 'G', 'G3:5 A3:4 B3:3 C4:2 D4:1'],
  ['LD', 11, 1, 'D', 'D3:5 E3:4 F#3:3 G3:2 A3:1'],
  ['LF', 11, 7, 'F', 'F3:5 G3:4 A3:3 Bb3:2 C4:1'],
];

function createPositions(hand: Hand, rows: readonly PositionRow[]): Position[] {
  return rows.map(([name, stageId, order, tonics, keys]) => ({
    name,
    hand,
    firstLessonId: getLessonId(stageId, order),
    tonics,
    keys: keys.split(' '),
  }));
}

const POSITIONS = [
  ...createPositions('right', RIGHT_POSITIONS),
  ...createPositions('left', LEFT_POSITIONS),
];

/** Returns the positions, taught by `lessonId`, that hold all of the `notes` with their fingers. */
export function findPositions(
  notes: readonly Note[],
  lessonId: number,
): Position[] {
  return POSITIONS.filter(
    ({hand, firstLessonId, keys}) =>
      firstLessonId <= lessonId &&
      notes.every(
        note =>
          note.hand === hand &&
          keys.includes(`${getPitchName(note)}:${note.finger}`),
      ),
  );
}

/** Returns whether the step from `from` to `to` passes the thumb under, or a finger over, within one scale. */
export function isCrossing(from: Note, to: Note, lessonId: number): boolean {
  const targets = findPositions([to], lessonId);
  return (
    getInterval(from, to) === 2 &&
    findPositions([from], lessonId).some(source =>
      targets.some(target => target.name === source.name && target !== source),
    )
  );
}
