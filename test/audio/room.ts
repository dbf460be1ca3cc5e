import FFT from 'fft.js';
import type {RandomSource} from '../../domain/random';
import {createNoiseBurst} from './noise';
import {
  convertDbToGain,
  mixInto,
  pickNumber,
  scaleToRms,
  type Recording,
} from './signal';

const FFT_SIZE = 2 ** 16;
const EARLY_REFLECTION_COUNT = 6;

export interface Room {
  /** Time for the reverberation to fade by 60 dB. */
  readonly rt60Seconds: number;
  readonly directToReverberantDb: number;
}

const fft = new FFT(FFT_SIZE);

function transformBlock(samples: Float32Array): Float64Array {
  const input = new Float64Array(FFT_SIZE);
  const spectrum = new Float64Array(2 * FFT_SIZE);
  input.set(samples);
  fft.realTransform(spectrum, input);
  fft.completeSpectrum(spectrum);
  return spectrum;
}

/** Overlap-add convolution. `response` must be shorter than `FFT_SIZE`. */
function convolve(samples: Float32Array, response: Float32Array): Float32Array {
  const filter = transformBlock(response);
  const blockLength = FFT_SIZE - response.length;
  const output = new Float32Array(samples.length);
  const complexBlock = new Float64Array(2 * FFT_SIZE);
  const block = new Float32Array(FFT_SIZE);
  for (let start = 0; start < samples.length; start += blockLength) {
    const bins = transformBlock(samples.subarray(start, start + blockLength));
    for (let index = 0; index < bins.length; index += 2) {
      const real = bins[index] ?? 0;
      const imaginary = bins[index + 1] ?? 0;
      const filterReal = filter[index] ?? 0;
      const filterImaginary = filter[index + 1] ?? 0;
      bins[index] = real * filterReal - imaginary * filterImaginary;
      bins[index + 1] = real * filterImaginary + imaginary * filterReal;
    }
    fft.inverseTransform(complexBlock, bins);
    fft.fromComplexArray(complexBlock, block);
    mixInto(output, block, start);
  }
  return output;
}

/** Returns the recording as heard in a room with a random impulse response. */
export function addReverberation(
  random: RandomSource,
  {samples, sampleRate}: Recording,
  {rt60Seconds, directToReverberantDb}: Room,
): Float32Array {
  const tail = createNoiseBurst(random, rt60Seconds * sampleRate);
  const reflectionGain = pickNumber(random, 0, 0.06) * Math.sqrt(tail.length);
  for (let count = 0; count < EARLY_REFLECTION_COUNT; count++) {
    const index = Math.round(pickNumber(random, 0, 0.025) * sampleRate);
    tail[index] = reflectionGain * pickNumber(random, -1, 1);
  }
  const tailRms =
    convertDbToGain(-directToReverberantDb) / Math.sqrt(tail.length);
  const response = new Float32Array(tail.length);
  response[0] = 1;
  const delaySeconds = pickNumber(random, 0.002, 0.012);
  mixInto(response, scaleToRms(tail, tailRms), delaySeconds * sampleRate);
  return convolve(samples, response);
}
