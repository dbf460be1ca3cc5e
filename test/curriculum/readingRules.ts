import {getLessonId, type Lesson} from '../../domain/course';
import {
  getBeatDurationMs,
  getEndBeat,
  listMeasures,
  type Note,
  type Piece,
} from '../../domain/music/piece';
import {
  countFullMeasures,
  countWhiteKeys,
  getChordName,
  getLast,
  getNoteEndBeat,
  getPitchName,
  groupByOnset,
  listHandNotes,
  listLeftFigures,
  listLeftSingleNotes,
  listPairs,
} from './analysis';
import {listItems} from './items';
import {findPositions, isCrossing} from './positions';
import {FIRST_LESSON_IDS, getStageLimits, isTaught} from './syllabus';
import {listViolations} from './violations';

const MAX_WHITE_KEY_COUNT = 16;
const MAX_DURATION_MS = 60_000;
const FIFTH_FINGERS = '51';
const FIRST_POSITION_CHANGE_LESSON_ID = getLessonId(6, 7);
const POSITION_CHANGE_BEATS = 2;

/** Rule 2. */
export function checkRange(piece: Piece): string[] {
  const keyCount = countWhiteKeys(piece);
  return listViolations({
    [`spans ${keyCount} white keys`]: keyCount > MAX_WHITE_KEY_COUNT,
  });
}

/** The part of rule 3 that also holds for songs. */
export function checkMeasureSums(piece: Piece): string[] {
  const measures = listMeasures(piece);
  return listViolations({
    'a note crosses a bar line': piece.notes.some(note =>
      measures.some(
        ({endBeat}) =>
          note.startBeat < endBeat && endBeat < getNoteEndBeat(note),
      ),
    ),
    'notes of one hand overlap': (['right', 'left'] as const).some(hand =>
      listPairs(groupByOnset(listHandNotes(piece, hand))).some(([from, to]) =>
        from.some(note => getNoteEndBeat(note) > getLast(to).startBeat),
      ),
    ),
    'the last measure is incomplete':
      getEndBeat(piece) !== getLast(measures).endBeat,
  });
}

/** Rule 3. */
export function checkMeasures(lesson: Lesson): string[] {
  const limits = getStageLimits(lesson.stageId);
  const measureCount = countFullMeasures(lesson);
  const isOutside = (value: number, [min, max]: readonly [number, number]) =>
    value < min || value > max;
  return [
    ...checkMeasureSums(lesson),
    ...listViolations({
      [`measure count ${measureCount} is odd`]: measureCount % 2 === 1,
      [`measure count ${measureCount} is out of range`]: isOutside(
        measureCount,
        limits.measureCount,
      ),
      [`tempo ${lesson.tempoBpm} is out of range`]: isOutside(
        lesson.tempoBpm,
        limits.tempoBpm,
      ),
      'lasts over 60 seconds':
        getEndBeat(lesson) * getBeatDurationMs(lesson.tempoBpm) >
        MAX_DURATION_MS,
    }),
  ];
}

/** Rule 4. */
export function checkTaughtFirst(lesson: Lesson): string[] {
  const items = listItems(lesson);
  return [
    ...[...items]
      .filter(item => !isTaught(item, lesson.id))
      .map(item => `${item} is not taught yet`),
    ...[...FIRST_LESSON_IDS]
      .filter(([item, lessonId]) => lessonId === lesson.id && !items.has(item))
      .map(([item]) => `${item} is introduced but unused`),
  ];
}

function checkChordFingering(lesson: Lesson): string[] {
  return listLeftFigures(lesson)
    .filter(({notes, pattern, chord}) => {
      const expectedFingers =
        pattern?.fingers ?? chord?.fingers ?? FIFTH_FINGERS;
      return (
        notes.length > 1 &&
        notes.map(note => note.finger).join('') !== expectedFingers
      );
    })
    .map(({notes}) => `${getChordName(notes)} has the wrong fingers`);
}

/** Splits one hand's line wherever the hand may move. */
function splitAtPositionChanges(
  line: readonly Note[],
  lessonId: number,
): Note[][] {
  const segments: Note[][] = [line.slice(0, 1)];
  for (const [from, to] of listPairs(line)) {
    const hasTimeToMove =
      from.durationBeats >= POSITION_CHANGE_BEATS ||
      getNoteEndBeat(from) < to.startBeat;
    if (
      (hasTimeToMove && lessonId >= FIRST_POSITION_CHANGE_LESSON_ID) ||
      isCrossing(from, to, lessonId)
    ) {
      segments.push([]);
    }
    getLast(segments).push(to);
  }
  return segments;
}

/** Rule 5. */
export function checkFingering(lesson: Lesson): string[] {
  const lines = [listHandNotes(lesson, 'right'), listLeftSingleNotes(lesson)];
  return [
    ...checkChordFingering(lesson),
    ...lines
      .flatMap(line => splitAtPositionChanges(line, lesson.id))
      .filter(segment => findPositions(segment, lesson.id).length === 0)
      .map(segment => {
        const keys = segment.map(
          note => `${getPitchName(note)}(${note.finger})`,
        );
        return `no taught position holds ${keys.join(' ')}`;
      }),
  ];
}
