import {SEMITONES_PER_OCTAVE} from '../../domain/music/pitch';
import type {ScheduledPercussion} from './PianoSampler';

const LOWEST_SAMPLED_MIDI = 36;
const HIGHEST_SAMPLED_MIDI = 96;
const SAMPLE_INTERVAL_SEMITONES = 3;

/** C2 to C7 in minor thirds, so no key in that range is transposed by more than a semitone. */
export const SAMPLED_KEYS: readonly number[] = Array.from(
  {
    length:
      (HIGHEST_SAMPLED_MIDI - LOWEST_SAMPLED_MIDI) / SAMPLE_INTERVAL_SEMITONES +
      1,
  },
  (_, index) => LOWEST_SAMPLED_MIDI + index * SAMPLE_INTERVAL_SEMITONES,
);

export const PERCUSSION_SAMPLE_IDS: Readonly<
  Record<ScheduledPercussion['percussion'], string>
> = {
  drum: 'drum',
  tick: 'tick',
  accentTick: 'accent_tick',
};

export function getPianoSampleId(sampledMidi: number): string {
  return `piano_${sampledMidi}`;
}

/** Returns the sampled key nearest to `midi`: 61 gives 60, and 21 gives 36. */
export function findSampledKey(midi: number): number {
  const nearestMidi =
    Math.round(midi / SAMPLE_INTERVAL_SEMITONES) * SAMPLE_INTERVAL_SEMITONES;
  return Math.min(
    HIGHEST_SAMPLED_MIDI,
    Math.max(LOWEST_SAMPLED_MIDI, nearestMidi),
  );
}

/** Returns the speed at which the nearest sample sounds as `midi`. */
export function getPlaybackRate(midi: number): number {
  return 2 ** ((midi - findSampledKey(midi)) / SEMITONES_PER_OCTAVE);
}
