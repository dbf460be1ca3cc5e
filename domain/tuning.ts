import {MAX_TUNING_OFFSET_CENTS} from './input';
import {CENTS_PER_SEMITONE} from './music/frequency';
import {SEMITONES_PER_OCTAVE} from './music/pitch';
import {calculateMedian, clamp} from './statistics';

// A pitch here is a fractional MIDI number: 59.3 is middle C played 70 cents flat.

/** Middle C to G. */
export const TUNING_TEST_KEYS: readonly number[] = [60, 62, 64, 65, 67];

/** The first key alone may lie a little outside the range that can be stored. */
const MAX_FIRST_KEY_CENTS = MAX_TUNING_OFFSET_CENTS + 10;
/** Under half a semitone, so that a neighbouring key never passes for the requested one. */
const MAX_KEY_SPREAD_CENTS = 45;
const IN_TUNE_CENTS = 15;
const SLIGHT_DETUNING_CENTS = 35;

export type TuningGrade =
  'inTune' | 'slightlyFlat' | 'flat' | 'slightlySharp' | 'sharp';

export interface TuningTestProgress {
  readonly matchedKeyCount: number;
  /** The latest pitch was neither the requested key nor a repeat of the previous one. */
  readonly hasMismatch: boolean;
  /** Null until every key is matched. */
  readonly offsetCents: number | null;
}

interface KeyRun {
  readonly keyOffsetsCents: readonly number[];
  readonly hasMismatch: boolean;
}

/** Ignores the octave, which a parent or the detector can get wrong. */
function calculateOffsetCents(pitch: number, midi: number): number {
  const octaveCount = Math.round((pitch - midi) / SEMITONES_PER_OCTAVE);
  return (
    (pitch - midi - octaveCount * SEMITONES_PER_OCTAVE) * CENTS_PER_SEMITONE
  );
}

/** Matches `pitches` to the test's keys in order, skipping those that fit no key at a common offset. */
function matchKeys(pitches: readonly number[]): KeyRun {
  const keyOffsetsCents: number[] = [];
  let hasMismatch = false;

  function isMatch(pitch: number, midi: number): boolean {
    const toleranceCents =
      keyOffsetsCents.length === 0 ? MAX_FIRST_KEY_CENTS : MAX_KEY_SPREAD_CENTS;
    const errorCents =
      calculateOffsetCents(pitch, midi) - calculateMedian(keyOffsetsCents);
    return Math.abs(errorCents) <= toleranceCents;
  }

  for (const pitch of pitches) {
    const requestedKey = TUNING_TEST_KEYS[keyOffsetsCents.length];
    const previousKey = TUNING_TEST_KEYS[keyOffsetsCents.length - 1];
    if (requestedKey === undefined) {
      break;
    }
    if (isMatch(pitch, requestedKey)) {
      keyOffsetsCents.push(calculateOffsetCents(pitch, requestedKey));
      hasMismatch = false;
    } else {
      hasMismatch = previousKey === undefined || !isMatch(pitch, previousKey);
    }
  }
  return {keyOffsetsCents, hasMismatch};
}

/**
 * Evaluates the pitches heard since the test began. B on a tuned piano sounds like C on one that
 * is 100 cents flat, so every pitch is tried as the first key. The longest run wins, then the latest.
 */
export function evaluateTuningTest(
  pitches: readonly number[],
): TuningTestProgress {
  const {keyOffsetsCents, hasMismatch} = pitches
    .map((_pitch, startIndex) => matchKeys(pitches.slice(startIndex)))
    .reduce(
      (bestRun, run) =>
        run.keyOffsetsCents.length >= bestRun.keyOffsetsCents.length
          ? run
          : bestRun,
      matchKeys([]),
    );
  const offsetCents = clamp(
    Math.round(calculateMedian(keyOffsetsCents)),
    -MAX_TUNING_OFFSET_CENTS,
    MAX_TUNING_OFFSET_CENTS,
  );
  const isComplete = keyOffsetsCents.length === TUNING_TEST_KEYS.length;
  return {
    matchedKeyCount: keyOffsetsCents.length,
    hasMismatch,
    offsetCents: isComplete ? offsetCents : null,
  };
}

/** Estimates the offset from unknown keys, so the result is within 50 cents of `storedOffsetCents`. */
export function estimateOffsetCents(
  pitches: readonly number[],
  storedOffsetCents: number,
): number {
  return calculateMedian(
    pitches.map(pitch =>
      calculateOffsetCents(
        pitch,
        Math.round(pitch - storedOffsetCents / CENTS_PER_SEMITONE),
      ),
    ),
  );
}

export function gradeTuning(offsetCents: number): TuningGrade {
  if (Math.abs(offsetCents) <= IN_TUNE_CENTS) {
    return 'inTune';
  }
  if (Math.abs(offsetCents) <= SLIGHT_DETUNING_CENTS) {
    return offsetCents < 0 ? 'slightlyFlat' : 'slightlySharp';
  }
  return offsetCents < 0 ? 'flat' : 'sharp';
}
