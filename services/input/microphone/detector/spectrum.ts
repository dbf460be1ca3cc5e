import FFT from 'fft.js';
import {
  ANALYSIS_RATE_HZ,
  MAX_FREQUENCY_HZ,
  MIN_FREQUENCY_HZ,
  MIN_MAGNITUDE,
} from './analysisFormat';

export interface Spectrum {
  /** Real and imaginary parts, interleaved. */
  readonly complex: Float32Array;
  /** From `MIN_FREQUENCY_HZ` to `MAX_FREQUENCY_HZ`. A sinusoid of amplitude 1 has a peak of 1. */
  readonly magnitudes: Float32Array;
  readonly maxMagnitude: number;
}

export interface SpectrumAnalyzer {
  readonly binWidthHz: number;
  readonly binCount: number;
  /** Applies a Hann window as long as `samples`, and pads with zeros. */
  computeSpectrum(samples: Float32Array): Spectrum;
}

function createHannWindow(length: number): Float32Array {
  return Float32Array.from(
    {length},
    (_, index) =>
      (2 - 2 * Math.cos((2 * Math.PI * (index + 0.5)) / length)) / length,
  );
}

export function createSpectrumAnalyzer(fftSize: number): SpectrumAnalyzer {
  const fft = new FFT(fftSize);
  const binWidthHz = ANALYSIS_RATE_HZ / fftSize;
  const binCount = Math.floor(MAX_FREQUENCY_HZ / binWidthHz);
  const firstBin = Math.floor(MIN_FREQUENCY_HZ / binWidthHz);
  const windowsByLength = new Map<number, Float32Array>();
  const input = new Float32Array(fftSize);
  const output = new Float32Array(2 * fftSize);

  function computeSpectrum(samples: Float32Array): Spectrum {
    const {length} = samples;
    const window = windowsByLength.get(length) ?? createHannWindow(length);
    windowsByLength.set(length, window);
    for (let index = 0; index < length; index++) {
      input[index] = (samples[index] ?? 0) * (window[index] ?? 0);
    }
    input.fill(0, length);
    fft.realTransform(output, input);

    const magnitudes = new Float32Array(binCount);
    magnitudes.fill(MIN_MAGNITUDE, 0, firstBin);
    let maxMagnitude = MIN_MAGNITUDE;
    for (let bin = firstBin; bin < binCount; bin++) {
      const real = output[2 * bin] ?? 0;
      const imaginary = output[2 * bin + 1] ?? 0;
      const magnitude =
        Math.sqrt(real * real + imaginary * imaginary) + MIN_MAGNITUDE;
      magnitudes[bin] = magnitude;
      if (magnitude > maxMagnitude) {
        maxMagnitude = magnitude;
      }
    }
    return {complex: output.slice(0, 2 * binCount), magnitudes, maxMagnitude};
  }

  return {binWidthHz, binCount, computeSpectrum};
}

/** Returns the magnitude of a bin, and `MIN_MAGNITUDE` outside the spectrum. */
export function getMagnitude({magnitudes}: Spectrum, bin: number): number {
  return magnitudes[bin] ?? MIN_MAGNITUDE;
}
