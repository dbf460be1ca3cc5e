import {clamp} from '../../../../domain/statistics';

/** The estimate is the mean of the first notes, and then follows about this many. */
const AVERAGED_NOTE_COUNT = 8;
/** In semitones. Once the tuning is known, every pitch belongs to one key. */
const KEY_RADIUS = 0.5;
/** Before that, single keys of a piano that is 45 cents off can be further than half a semitone. */
const MAX_DRIFT = 0.58;

/** Where the piano's keys are, in semitones. */
export interface Tuning {
  /** From equal temperament at A4 = 440 Hz. */
  readonly offset: number;
  /** How far from a key a pitch still counts as that key, when it is expected. */
  readonly keyRadius: number;
}

export interface TuningTracker {
  getTuning(): Tuning;
  /** Takes a reported key and its measured pitch, as a fractional MIDI number. */
  addNote(
    note: {midi: number; pitch: number},
    expectedNotes: readonly number[],
  ): void;
}

/**
 * Follows a piano that is up to about half a semitone from `storedOffset` semitones.
 * It goes no further, so that a run of wrong keys cannot become the right ones.
 */
export function createTuningTracker(storedOffset: number): TuningTracker {
  let drift = 0;
  let noteCount = 0;
  let hitBalance = 0;

  /** 45 cents flat sounds like 55 cents sharp. The reading that gives more hits wins. */
  function resolveAmbiguity(
    midi: number,
    expectedNotes: readonly number[],
  ): void {
    const direction = Math.sign(drift);
    if (expectedNotes.includes(midi)) {
      hitBalance = Math.min(hitBalance + 1, AVERAGED_NOTE_COUNT);
    } else if (
      expectedNotes.includes(midi + direction) &&
      Math.abs(drift - direction) <= MAX_DRIFT
    ) {
      hitBalance -= 1;
    }
    if (hitBalance < 0) {
      drift -= direction;
      hitBalance = 1;
    }
  }

  return {
    getTuning: () => ({
      offset: storedOffset + drift,
      keyRadius: noteCount === 0 ? MAX_DRIFT : KEY_RADIUS,
    }),
    addNote({midi, pitch}, expectedNotes) {
      noteCount = Math.min(noteCount + 1, AVERAGED_NOTE_COUNT);
      drift += (pitch - midi - storedOffset - drift) / noteCount;
      drift = clamp(drift, -MAX_DRIFT, MAX_DRIFT);
      resolveAmbiguity(midi, expectedNotes);
    },
  };
}
