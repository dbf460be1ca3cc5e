import FFT from 'fft.js';
import {
  ANALYSIS_RATE_HZ,
  MAX_FREQUENCY_HZ,
  MIN_FREQUENCY_HZ,
  MIN_MAGNITUDE,
} from './analysisFormat';

export interface Spectrum {
  readonly binWidthHz: number;
  /** Real and imaginary parts, interleaved. */
  readonly complex: Float32Array;
  /** From `MIN_FREQUENCY_HZ` to `MAX_FREQUENCY_HZ`. A sinusoid of amplitude 1 has a peak of 1. */
  readonly magnitudes: Float32Array;
  readonly maxMagnitude: number;
}

function createHannWindow(length: number): Float32Array {
  return Float32Array.from(
    {length},
    (_, index) =>
      (2 - 2 * Math.cos((2 * Math.PI * (index + 0.5)) / length)) / length,
  );
}

/** Returns a function that applies a Hann window as long as its samples, and pads them to `fftSize`. */
export function createSpectrumAnalyzer(
  fftSize: number,
): (samples: Float32Array) => Spectrum {
  const fft = new FFT(fftSize);
  const binWidthHz = ANALYSIS_RATE_HZ / fftSize;
  const binCount = Math.floor(MAX_FREQUENCY_HZ / binWidthHz);
  const firstBin = Math.floor(MIN_FREQUENCY_HZ / binWidthHz);
  const windowsByLength = new Map<number, Float32Array>();
  const input = new Float32Array(fftSize);
  const output = new Float32Array(2 * fftSize);

  return samples => {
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
    const complex = output.slice(0, 2 * binCount);
    return {binWidthHz, complex, magnitudes, maxMagnitude};
  };
}

/** Returns the magnitude of a bin, and `MIN_MAGNITUDE` outside the spectrum. */
export function getMagnitude({magnitudes}: Spectrum, bin: number): number {
  return magnitudes[bin] ?? MIN_MAGNITUDE;
}

export function getNearestBin(
  {binWidthHz}: Spectrum,
  frequencyHz: number,
): number {
  return Math.round(frequencyHz / binWidthHz);
}

export function getMagnitudeAt(
  spectrum: Spectrum,
  frequencyHz: number,
): number {
  return getMagnitude(spectrum, getNearestBin(spectrum, frequencyHz));
}

export function isPeak({magnitudes}: Spectrum, bin: number): boolean {
  const magnitude = magnitudes[bin] ?? 0;
  return (
    magnitude > (magnitudes[bin - 1] ?? Infinity) &&
    magnitude >= (magnitudes[bin + 1] ?? Infinity)
  );
}

/** Fits a parabola to the logarithmic magnitudes around the peak at `bin`. */
export function interpolatePeakHz(spectrum: Spectrum, bin: number): number {
  const magnitude = getMagnitude(spectrum, bin);
  const left = Math.log(getMagnitude(spectrum, bin - 1) / magnitude);
  const right = Math.log(getMagnitude(spectrum, bin + 1) / magnitude);
  return (bin + (0.5 * (left - right)) / (left + right)) * spectrum.binWidthHz;
}
