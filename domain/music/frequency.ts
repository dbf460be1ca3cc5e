import {SEMITONES_PER_OCTAVE} from './pitch';

const A4_MIDI = 69;
const A4_FREQUENCY_HZ = 440;

export const CENTS_PER_SEMITONE = 100;

/** Returns the equal-tempered frequency of a fractional MIDI number: 69 gives 440. */
export function convertPitchToHz(pitch: number): number {
  return A4_FREQUENCY_HZ * 2 ** ((pitch - A4_MIDI) / SEMITONES_PER_OCTAVE);
}

/** Returns the fractional MIDI number of a frequency: 440 gives 69. */
export function convertHzToPitch(frequencyHz: number): number {
  return (
    A4_MIDI + SEMITONES_PER_OCTAVE * Math.log2(frequencyHz / A4_FREQUENCY_HZ)
  );
}
