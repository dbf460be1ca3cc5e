/** Draws a beginner's playing, and what the app might have expected instead. */
import {getWhiteKeyMidi} from '../../domain/music/pitch';
import {pickInteger, pickItem, type RandomSource} from '../../domain/random';
import type {TimedNote} from '../../test/audio/renderNotes';
import {pickNumber} from '../../test/audio/signal';

const MIN_MIDI = 36;
const MAX_MIDI = 96;
/** Diatonic indices of C2, C3, C5 and A6. */
const [LOWEST_DEGREE, LOW_DEGREE, HIGH_DEGREE, HIGHEST_DEGREE] = [
  21, 28, 42, 54,
];
const MELODIC_STEPS = [
  0, 0, 0, 1, 1, 1, -1, -1, -1, 2, -2, 3, -3, 4, -4, 7, -7,
];

/** Each texture lists the shapes that it uses, in scale degrees from the moving note. */
const SINGLE_NOTE = [[0]];
const CHORDS = [
  [0, 2, 4],
  [0, 3, 5],
  [0, 2, 5],
  [0, 4, 5],
  [0, 1, 3],
  [0, 2],
  [0, 4],
  [0, 3],
  [0, 5],
  [0, 1],
];
const OCTAVES = [[-7, 0], [-7, 0], [-7, 0], [-7, 0], [-14, 0], [0]];
const MELODY_OVER_BASS = [
  [0],
  [0],
  [0],
  ...[4, 5, 7, 8, 9, 10, 11, 12, 14, 16].map(degree => [-degree, 0]),
];
const MELODY_OVER_CHORDS = [
  [0],
  [0],
  [0],
  [-7, -5, -3, 0],
  [-9, -7, -5, 0],
  [-11, -9, -7, 0],
  [-10, -7, -5, 0],
  [-12, -8, -7, 0],
  [-9, -5, -4, 0],
  [-8, -6, -4, 0],
  [-7, -3, 0],
  [-11, -7, 0],
];
const TEXTURES = [
  SINGLE_NOTE,
  SINGLE_NOTE,
  CHORDS,
  CHORDS,
  OCTAVES,
  MELODY_OVER_BASS,
  MELODY_OVER_CHORDS,
];

const WRONG_KEY_INTERVALS = [
  -2, -2, -1, -1, 1, 1, 2, 2, -7, -5, -4, -3, 3, 4, 5, 7,
];
const WRONG_OCTAVE_INTERVALS = [
  -12, -12, -12, -12, 12, 12, 12, 12, -24, 24, -19, 19,
];
const MISSING_NOTE_INTERVALS = [
  -12, -12, 12, 12, 12, 12, -24, 24, -19, 19, -16, 16, -9, 9, -7, 7, 7, -5, 5,
  -4, 4, -3, 3, -2, 2,
];

/** Keys that are played together. */
export interface Attempt {
  readonly onsetSeconds: number;
  readonly notes: readonly TimedNote[];
}

function pickStyle(random: RandomSource) {
  const isTouchSensitive = random() < 0.8;
  return {
    texture: pickItem(random, TEXTURES),
    transposition: pickInteger(random, -2, 2),
    beatSeconds: pickNumber(random, 0.35, 0.9),
    /** Share of the time to the next attempt for which a key sounds; above 2 is the pedal. */
    articulation: pickItem(random, [0.3, 0.6, 0.8, 0.9, 1, 1.2, 1.5, 3, 5]),
    spreadSeconds: pickItem(random, [0, 0, 0.02, 0.04, 0.06, 0.06, 0.06, 0.15]),
    meanVelocity: pickNumber(random, 55, 95),
    velocityRange: isTouchSensitive ? pickNumber(random, 10, 28) : 0,
    repeatProbability: pickItem(random, [0, 0, 0.2, 0.6]),
  };
}

/** A string that is struck again stops its earlier sound. */
function dampRepeatedNotes(attempts: readonly Attempt[]): Attempt[] {
  const allNotes = attempts.flatMap(attempt => attempt.notes);
  const dampNote = (note: TimedNote): TimedNote => {
    const repeat = allNotes.find(
      other =>
        other.midi === note.midi && other.onsetSeconds > note.onsetSeconds,
    );
    const gapSeconds = (repeat?.onsetSeconds ?? Infinity) - note.onsetSeconds;
    return {
      ...note,
      durationSeconds: Math.min(note.durationSeconds, gapSeconds),
    };
  };
  return attempts.map(attempt => ({
    ...attempt,
    notes: attempt.notes.map(dampNote),
  }));
}

export function pickAttempts(
  random: RandomSource,
  endSeconds: number,
): Attempt[] {
  const style = pickStyle(random);
  const lowestOffset = Math.min(...style.texture.flat());
  const centerDegree =
    random() < 0.75
      ? pickInteger(random, LOW_DEGREE, HIGH_DEGREE - 2) -
        Math.round(lowestOffset / 3)
      : pickInteger(random, LOWEST_DEGREE, HIGHEST_DEGREE);
  const attempts = [];
  let degree = centerDegree;
  let shape = pickItem(random, style.texture);
  let onsetSeconds = pickNumber(random, 0.2, 1);

  while (onsetSeconds < endSeconds) {
    if (random() >= style.repeatProbability) {
      const step = pickItem(random, MELODIC_STEPS);
      degree += Math.abs(degree + step - centerDegree) > 5 ? -step : step;
      shape = pickItem(random, style.texture);
    }
    const intervalSeconds =
      style.spreadSeconds +
      style.beatSeconds *
        pickItem(random, [0.5, 1, 1, 1, 2]) *
        pickNumber(random, 0.85, 1.15);
    const velocity =
      style.meanVelocity + style.velocityRange * pickNumber(random, -0.7, 0.7);
    const notes = shape
      .map(offset => ({
        midi:
          getWhiteKeyMidi(Math.max(0, degree + offset)) + style.transposition,
        onsetSeconds: onsetSeconds + style.spreadSeconds * random(),
        durationSeconds: Math.min(
          2.4,
          intervalSeconds *
            style.articulation *
            (offset < 0 ? pickItem(random, [1, 1, 3]) : 1),
        ),
        velocity:
          velocity + style.velocityRange * pickNumber(random, -0.6, 0.6),
      }))
      .filter(({midi}) => midi >= MIN_MIDI && midi <= MAX_MIDI);
    if (notes.length > 0) {
      attempts.push({onsetSeconds, notes});
    }
    onsetSeconds += intervalSeconds;
  }
  return dampRepeatedNotes(attempts);
}

/** Returns the notes that the app expects when `playedNotes` are played. Two times in five they differ. */
export function pickExpectedNotes(
  random: RandomSource,
  playedNotes: readonly number[],
  previousNotes: readonly number[],
): number[] {
  const note = pickItem(random, playedNotes);
  const otherNotes = playedNotes.filter(other => other !== note);
  const variants: [probability: number, notes: readonly number[]][] = [
    [0.08, []],
    [0.09, [...otherNotes, note + pickItem(random, WRONG_KEY_INTERVALS)]],
    [0.09, [...otherNotes, note + pickItem(random, WRONG_OCTAVE_INTERVALS)]],
    [0.11, [...playedNotes, note + pickItem(random, MISSING_NOTE_INTERVALS)]],
    [0.02, [...playedNotes, pickItem(random, previousNotes)]],
    [0.03, previousNotes],
    [0.01, otherNotes],
  ];
  let draw = random();
  const variant = variants.find(([probability]) => (draw -= probability) < 0);
  return [...new Set(variant?.[1] ?? playedNotes)];
}
