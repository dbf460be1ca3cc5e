import {getLessonId, type Lesson} from '../../domain/course';
import {getItemAt} from '../../domain/getItemAt';

type Range = readonly [min: number, max: number];

interface StageLimits {
  readonly measureCount: Range;
  readonly tempoBpm: Range;
  /** The largest interval (2 is a 2nd, 8 an octave), keyed by the lesson order from which it applies. */
  readonly leaps: Readonly<Record<number, number>>;
}

const STAGE_LIMITS: readonly StageLimits[] = [
  {measureCount: [2, 8], tempoBpm: [72, 84], leaps: {1: 2, 7: 3}},
  {measureCount: [4, 8], tempoBpm: [72, 92], leaps: {1: 2, 4: 3, 7: 5}},
  {measureCount: [4, 8], tempoBpm: [72, 92], leaps: {1: 3, 7: 5}},
  {measureCount: [4, 8], tempoBpm: [76, 96], leaps: {1: 5}},
  {measureCount: [8, 12], tempoBpm: [84, 108], leaps: {1: 5}},
  {measureCount: [8, 12], tempoBpm: [80, 104], leaps: {1: 5, 7: 6}},
  {measureCount: [4, 8], tempoBpm: [66, 88], leaps: {1: 5}},
  {measureCount: [4, 12], tempoBpm: [66, 88], leaps: {1: 5}},
  {measureCount: [8, 12], tempoBpm: [72, 96], leaps: {1: 6}},
  {measureCount: [8, 12], tempoBpm: [76, 100], leaps: {1: 5}},
  {measureCount: [8, 12], tempoBpm: [72, 96], leaps: {1: 5}},
  {measureCount: [4, 12], tempoBpm: [66, 92], leaps: {1: 5}},
  {measureCount: [8, 12], tempoBpm: [66, 92], leaps: {1: 5}},
  {measureCount: [8, 12], tempoBpm: [72, 96], leaps: {1: 6}},
  {measureCount: [8, 16], tempoBpm: [72, 100], leaps: {1: 6}},
  {measureCount: [4, 12], tempoBpm: [66, 96], leaps: {1: 6, 7: 8}},
  {measureCount: [8, 16], tempoBpm: [72, 100], leaps: {1: 8}},
  {measureCount: [8, 16], tempoBpm: [66, 92], leaps: {1: 8}},
  {measureCount: [8, 16], tempoBpm: [72, 96], leaps: {1: 8}},
  {measureCount: [8, 16], tempoBpm: [84, 112], leaps: {1: 8}},
  {measureCount: [8, 16], tempoBpm: [76, 108], leaps: {1: 8}},
];

export function getStageLimits(stageId: number): StageLimits {
  return getItemAt(STAGE_LIMITS, stageId - 1);
}

export function getMaxLeap({stageId, order}: Lesson): number {
  return Math.max(
    ...Object.entries(getStageLimits(stageId).leaps)
      .filter(([firstOrder]) => Number(firstOrder) <= order)
      .map(([, interval]) => interval),
  );
}

/** Stage, lesson order, and the items that this lesson introduces, named as `listItems` names them. */
const INTRODUCTIONS: readonly (readonly [number, number, ...string[]])[] = [
  [1, 1, 'pitch C4', 'value 1', 'value 2', 'meter 4/4'],
  [1, 2, 'pitch D4'],
  [1, 4, 'pitch E4'],
  [1, 7, 'value 4'],
  [2, 1, 'pitch F4'],
  [2, 2, 'pitch G4'],
  [3, 1, 'pitch C3', 'pitch D3', 'pitch E3'],
  [3, 3, 'pitch F3', 'pitch G3'],
  [3, 5, 'both hands'],
  [3, 9, 'last note together'],
  [4, 1, 'pitch B3'],
  [4, 2, 'pitch A3'],
  [4, 7, 'rest 1'],
  [4, 8, 'rest 2'],
  [5, 1, 'value 3', 'meter 3/4'],
  [5, 7, 'pickup'],
  [6, 1, 'pitch A4'],
  [7, 1, 'accompaniment', 'bass C3', 'bass G3'],
  [7, 5, 'bass F3', 'bass D3'],
  [7, 7, 'moving bass'],
  [8, 1, 'value 0.5'],
  [8, 7, 'meter 2/4'],
  [9, 1, 'chord C3+G3'],
  [9, 5, 'chord D3+A3'],
  [10, 1, 'pitch B4', 'pitch C5', 'pitch D5'],
  [10, 5, 'chord G3+D4'],
  [11, 1, 'pitch F#4', 'pitch F#3'],
  [11, 7, 'pitch Bb4', 'pitch Bb3'],
  [12, 1, 'chord C3+E3+G3'],
  [13, 1, 'pitch B2', 'chord B2+F3+G3'],
  [14, 1, 'value 1.5'],
  [15, 1, 'chord C3+F3+A3'],
  [17, 1, 'key signature 1', 'chord G3+B3+D4', 'chord F#3+C4+D4'],
  [17, 5, 'chord G3+C4+E4'],
  [17, 7, 'pitch E5', 'pitch F#5', 'pitch G5'],
  [18, 1, 'chord A3+C4+E4'],
  [18, 3, 'pitch G#3', 'pitch G#4', 'chord G#3+D4+E4'],
  [18, 5, 'chord A3+D4+F4'],
  [18, 7, 'pitch F5', 'pitch A5'],
  [18, 8, 'pitch D#5'],
  [19, 1, 'broken in C'],
  [19, 7, 'broken in G', 'broken in Am'],
  [20, 1, 'waltz in C'],
  [20, 7, 'waltz in G', 'waltz in Am'],
  [21, 1, 'Alberti'],
];

/** The id of the lesson that introduces each item. */
export const FIRST_LESSON_IDS: ReadonlyMap<string, number> = new Map(
  INTRODUCTIONS.flatMap(([stageId, order, ...items]) =>
    items.map(item => [item, getLessonId(stageId, order)] as const),
  ),
);

export function isTaught(item: string, lessonId: number): boolean {
  return (FIRST_LESSON_IDS.get(item) ?? Infinity) <= lessonId;
}

export interface Chord {
  /** Pitch names, lowest first, joined with `+`. */
  readonly name: string;
  readonly fingers: string;
  readonly key: string;
  /** The root first. V7 includes the fifth that the hand omits. */
  readonly tones: readonly string[];
}

export const CHORDS: readonly Chord[] = [
  {name: 'C3+E3+G3', fingers: '531', key: 'C', tones: ['C', 'E', 'G']},
  {name: 'B2+F3+G3', fingers: '521', key: 'C', tones: ['G', 'B', 'D', 'F']},
  {name: 'C3+F3+A3', fingers: '521', key: 'C', tones: ['F', 'A', 'C']},
  {name: 'G3+B3+D4', fingers: '531', key: 'G', tones: ['G', 'B', 'D']},
  {name: 'F#3+C4+D4', fingers: '521', key: 'G', tones: ['D', 'F#', 'A', 'C']},
  {name: 'G3+C4+E4', fingers: '521', key: 'G', tones: ['C', 'E', 'G']},
  {name: 'A3+C4+E4', fingers: '531', key: 'Am', tones: ['A', 'C', 'E']},
  {name: 'G#3+D4+E4', fingers: '521', key: 'Am', tones: ['E', 'G#', 'B', 'D']},
  {name: 'A3+D4+F4', fingers: '521', key: 'Am', tones: ['D', 'F', 'A']},
];
