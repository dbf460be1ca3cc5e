/** The estimate is the mean of the first notes, and then follows about this many. */
const AVERAGED_NOTE_COUNT = 8;
/**
 * In semitones. A little over half, so that the estimate for a piano that is 45
 * cents flat does not jump to the next key after one note that is flatter still.
 */
const MAX_DRIFT = 0.53;

export interface TuningTracker {
  /** Returns the piano's distance from A4 = 440 Hz, in semitones. */
  getOffset(): number;
  /** Takes the key of a reported note, and its measured pitch as a fractional MIDI number. */
  addNote(midi: number, pitch: number): void;
}

/**
 * Follows a piano that is up to half a semitone from `storedOffset` semitones. It
 * goes no further, so that a run of wrong keys cannot become the right ones.
 */
export function createTuningTracker(storedOffset: number): TuningTracker {
  let drift = 0;
  let noteCount = 0;
  return {
    getOffset: () => storedOffset + drift,
    addNote(midi, pitch) {
      noteCount = Math.min(noteCount + 1, AVERAGED_NOTE_COUNT);
      drift += (pitch - midi - storedOffset - drift) / noteCount;
      if (Math.abs(drift) > MAX_DRIFT) {
        drift -= Math.sign(drift);
      }
    },
  };
}
