import type {RandomSource} from '../../domain/random';

export function createWhiteNoise(
  random: RandomSource,
  length: number,
): Float32Array {
  return new Float32Array(length).map(() => 2 * random() - 1);
}

/** Approximates a slope of 3 dB an octave with three one-pole filters. */
export function createPinkNoise(
  random: RandomSource,
  length: number,
): Float32Array {
  let low = 0;
  let middle = 0;
  let high = 0;
  return createWhiteNoise(random, length).map(white => {
    low = 0.997 * low + 0.1 * white;
    middle = 0.96 * middle + 0.3 * white;
    high = 0.57 * high + white;
    return 0.2 * (low + middle + high + 0.2 * white);
  });
}

/** White noise that fades by 60 dB over its length: a clap, a click or a room's echo. */
export function createNoiseBurst(
  random: RandomSource,
  length: number,
): Float32Array {
  const decay = 0.001 ** (1 / length);
  let gain = 1;
  return createWhiteNoise(random, Math.ceil(length)).map(white => {
    gain *= decay;
    return gain * white;
  });
}
