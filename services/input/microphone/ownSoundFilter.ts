import {CENTS_PER_SEMITONE} from '../../../domain/music/frequency';
import {SEMITONES_PER_OCTAVE} from '../../../domain/music/pitch';
import type {OwnSound} from '../../audio/PianoSampler';

/** Error of the detector's onset estimate. */
const EARLY_ONSET_MS = 80;
/** Bluetooth output delay (up to about 300 ms) plus input latency. */
const LATE_ONSET_MS = 450;
/** An older sound can no longer match, even when a busy JS thread delays the detection. */
const RETENTION_MS = 5000;
/** Semitones to the 3rd, 5th and 6th harmonics, which a detector can report in place of the note. */
const HARMONIC_INTERVALS = [19, 28, 31];
/** Below one, so that a neighbouring key counts on a piano near concert pitch. */
const TOLERANCE_SEMITONES = 0.75;
/** The drum is pitched below this range and the ticks above it. */
const PERCUSSION_FREE_RANGE = {lowestMidi: 57, highestMidi: 88};

export interface Detection {
  readonly midi: number;
  readonly onsetMs: number;
  readonly expectedNotes: readonly number[];
  readonly tuningOffsetCents: number;
}

export interface OwnSoundFilter {
  addSound(sound: OwnSound): void;
  /** Returns whether the detection may be the app's own sound. */
  isMasked(detection: Detection): boolean;
}

function isHarmonicallyRelated(semitones: number): boolean {
  const distance = Math.abs(semitones);
  const nearestOctave =
    Math.round(distance / SEMITONES_PER_OCTAVE) * SEMITONES_PER_OCTAVE;
  return [nearestOctave, ...HARMONIC_INTERVALS].some(
    interval => Math.abs(distance - interval) < TOLERANCE_SEMITONES,
  );
}

function canCauseDetection(sound: OwnSound, detection: Detection): boolean {
  const {midi, onsetMs, expectedNotes, tuningOffsetCents} = detection;
  const delayMs = onsetMs - sound.onsetMs;
  if (delayMs < -EARLY_ONSET_MS || delayMs > LATE_ONSET_MS) {
    return false;
  }
  const isExpected = expectedNotes.includes(midi);
  // A wrong key costs a miss, so it needs more certainty than a mix of two sounds gives.
  if (expectedNotes.length > 0 && !isExpected) {
    return true;
  }
  if (sound.midi === null) {
    const {lowestMidi, highestMidi} = PERCUSSION_FREE_RANGE;
    return !isExpected && (midi < lowestMidi || midi > highestMidi);
  }
  // The app plays at concert pitch, while the detector names keys in the piano's tuning.
  const concertMidi = midi + tuningOffsetCents / CENTS_PER_SEMITONE;
  return isHarmonicallyRelated(concertMidi - sound.midi);
}

/** The capture has no echo cancellation, so the microphone hears the sampler. */
export function createOwnSoundFilter(): OwnSoundFilter {
  let sounds: readonly OwnSound[] = [];
  return {
    addSound(sound) {
      const oldestOnsetMs = sound.onsetMs - RETENTION_MS;
      sounds = [
        ...sounds.filter(({onsetMs}) => onsetMs >= oldestOnsetMs),
        sound,
      ];
    },
    isMasked: detection =>
      sounds.some(sound => canCauseDetection(sound, detection)),
  };
}
