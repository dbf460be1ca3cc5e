import type {RandomSource} from '../../domain/random';
import {createResampler} from '../../services/input/microphone/detector/resampler';

export interface Recording {
  readonly samples: Float32Array;
  readonly sampleRate: number;
}

export function pickNumber(
  random: RandomSource,
  minimum: number,
  maximum: number,
): number {
  return minimum + random() * (maximum - minimum);
}

export function convertDbToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function measureRms(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) {
    energy += (samples[index] ?? 0) ** 2;
  }
  return Math.sqrt(energy / samples.length);
}

/** Adds `source` to `target` from `startIndex`, and drops what does not fit. */
export function mixInto(
  target: Float32Array,
  source: Float32Array,
  startIndex = 0,
  gain = 1,
): void {
  const start = Math.round(startIndex);
  const length = Math.min(source.length, target.length - start);
  for (let index = 0; index < length; index++) {
    target[start + index] =
      (target[start + index] ?? 0) + gain * (source[index] ?? 0);
  }
}

/** Returns a copy with the RMS level `rms`. Silence stays silent. */
export function scaleToRms(samples: Float32Array, rms: number): Float32Array {
  const scaled = new Float32Array(samples.length);
  mixInto(scaled, samples, 0, rms / (measureRms(samples) || 1));
  return scaled;
}

/** A `speed` above 1 also raises the pitch, as a faster tape does. */
export function resampleRecording(
  {samples, sampleRate}: Recording,
  outputRate: number,
  speed = 1,
): Float32Array {
  return createResampler(sampleRate * speed, outputRate)(samples);
}

/** Returns a copy that starts 2 ms before the first sample at 10% of the peak. */
export function trimToOnset({samples, sampleRate}: Recording): Recording {
  const {abs, max} = Math;
  const peak = samples.reduce((level, sample) => max(level, abs(sample)), 0);
  const onsetIndex = samples.findIndex(sample => abs(sample) >= 0.1 * peak);
  const startIndex = max(0, onsetIndex - Math.round(0.002 * sampleRate));
  return {samples: samples.slice(startIndex), sampleRate};
}
