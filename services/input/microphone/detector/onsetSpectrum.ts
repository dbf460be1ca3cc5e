import {HOP_SIZE, MIN_MAGNITUDE} from './analysisFormat';
import {PRE_ONSET_HOP_COUNT, type OnsetSnapshot} from './onsetTracker';
import {createSpectrumAnalyzer, getMagnitude, type Spectrum} from './spectrum';

const FFT_SIZE = 2048;
/** The noise floor is a low quantile of each band of this many bins. */
const FLOOR_BAND_BIN_COUNT = 48;
const FLOOR_QUANTILE = 0.25;
const MIN_PEAK_TO_FLOOR = 2;
/** Below 1, so that a key that is struck again while it still sounds keeps its peaks. */
const PRE_ONSET_WEIGHT = 0.7;
const MAX_PEAK_COUNT = 40;

const {binWidthHz, binCount, computeSpectrum} =
  createSpectrumAnalyzer(FFT_SIZE);

export const BIN_WIDTH_HZ = binWidthHz;

export interface SpectralPeak {
  readonly frequencyHz: number;
  /** Square root of the magnitude that the onset added, relative to the spectrum's maximum. */
  readonly weight: number;
}

/** High-resolution spectra on both sides of an onset. */
export interface OnsetSpectrum {
  readonly before: Spectrum;
  readonly after: Spectrum;
  readonly bandFloors: readonly number[];
  /** The peaks that the onset added, strongest first. */
  readonly peaks: readonly SpectralPeak[];
}

function measureBandFloors({magnitudes}: Spectrum): number[] {
  const bandFloors = [];
  for (let start = 0; start < binCount; start += FLOOR_BAND_BIN_COUNT) {
    const band = magnitudes.slice(start, start + FLOOR_BAND_BIN_COUNT).sort();
    bandFloors.push(band[Math.floor(FLOOR_QUANTILE * band.length)] ?? 0);
  }
  return bandFloors;
}

export function getNoiseFloor(
  bandFloors: readonly number[],
  bin: number,
): number {
  return bandFloors[Math.floor(bin / FLOOR_BAND_BIN_COUNT)] ?? MIN_MAGNITUDE;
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
  return (bin + (0.5 * (left - right)) / (left + right)) * binWidthHz;
}

export function computeOnsetSpectrum({samples}: OnsetSnapshot): OnsetSpectrum {
  const onsetIndex = PRE_ONSET_HOP_COUNT * HOP_SIZE;
  const afterLength = samples.length - onsetIndex;
  const after = computeSpectrum(samples.subarray(onsetIndex));
  const before = computeSpectrum(
    samples.subarray(Math.max(0, onsetIndex - afterLength), onsetIndex),
  );
  const bandFloors = measureBandFloors(after);

  const addedPeaks = [];
  for (let bin = 1; bin < binCount; bin++) {
    if (!isPeak(after, bin)) {
      continue;
    }
    const addedMagnitude =
      getMagnitude(after, bin) -
      Math.max(
        PRE_ONSET_WEIGHT * getMagnitude(before, bin),
        MIN_PEAK_TO_FLOOR * getNoiseFloor(bandFloors, bin),
      );
    if (addedMagnitude > 0) {
      addedPeaks.push({bin, addedMagnitude});
    }
  }

  const peaks = addedPeaks
    .sort((first, second) => second.addedMagnitude - first.addedMagnitude)
    .slice(0, MAX_PEAK_COUNT)
    .map(({bin, addedMagnitude}) => ({
      frequencyHz: interpolatePeakHz(after, bin),
      weight: Math.sqrt(addedMagnitude / after.maxMagnitude),
    }));
  return {before, after, bandFloors, peaks};
}
