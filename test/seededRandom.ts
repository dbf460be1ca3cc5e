import type {RandomSource} from '../domain/random';

/** Mulberry32: the same `seed` gives the same sequence. */
export function createSeededRandom(seed: number): RandomSource {
  const {imul} = Math;
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}
