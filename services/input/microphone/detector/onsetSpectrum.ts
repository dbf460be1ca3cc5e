import {HOP_SIZE, MIN_MAGNITUDE} from './analysisFormat';
import {PRE_ONSET_HOP_COUNT, type OnsetSnapshot} from './onsetTracker';
import {
  createSpectrumAnalyzer,
  getMagnitude,
  getMagnitudeAt,
  interpolatePeakHz,
  isPeak,
  type Spectrum,
} from './spectrum';

const SHORT_FFT_SIZE = 1024;
const LONG_FFT_SIZE = 2048;
/** The noise floor is a low quantile of each band of this width. */
const FLOOR_BAND_WIDTH_HZ = 240;
const FLOOR_QUANTILE = 0.25;
const MIN_PEAK_TO_FLOOR = 2;
/** Below 1, so that a key that is struck again while it still sounds keeps its peaks. */
const PRE_ONSET_WEIGHT = 0.7;
const MAX_PEAK_COUNT = 40;

const computeShortSpectrum = createSpectrumAnalyzer(SHORT_FFT_SIZE);
const computeLongSpectrum = createSpectrumAnalyzer(LONG_FFT_SIZE);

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

function measureBandFloors({magnitudes, binWidthHz}: Spectrum): number[] {
  const bandBinCount = FLOOR_BAND_WIDTH_HZ / binWidthHz;
  const bandFloors = [];
  for (let start = 0; start < magnitudes.length; start += bandBinCount) {
    const band = magnitudes.slice(start, start + bandBinCount).sort();
    bandFloors.push(band[Math.floor(FLOOR_QUANTILE * band.length)] ?? 0);
  }
  return bandFloors;
}

export function getNoiseFloor(
  bandFloors: readonly number[],
  frequencyHz: number,
): number {
  return (
    bandFloors[Math.floor(frequencyHz / FLOOR_BAND_WIDTH_HZ)] ?? MIN_MAGNITUDE
  );
}

function listAddedPeaks(
  before: Spectrum,
  after: Spectrum,
  bandFloors: readonly number[],
): SpectralPeak[] {
  const peaks = [];
  for (let bin = 0; bin < after.magnitudes.length; bin++) {
    if (!isPeak(after, bin)) {
      continue;
    }
    const binHz = bin * after.binWidthHz;
    const addedMagnitude =
      getMagnitude(after, bin) -
      Math.max(
        PRE_ONSET_WEIGHT * getMagnitudeAt(before, binHz),
        MIN_PEAK_TO_FLOOR * getNoiseFloor(bandFloors, binHz),
      );
    if (addedMagnitude > 0) {
      peaks.push({bin, addedMagnitude});
    }
  }
  return peaks
    .sort((first, second) => second.addedMagnitude - first.addedMagnitude)
    .slice(0, MAX_PEAK_COUNT)
    .map(({bin, addedMagnitude}) => ({
      frequencyHz: interpolatePeakHz(after, bin),
      weight: Math.sqrt(addedMagnitude / after.maxMagnitude),
    }));
}

export function computeOnsetSpectrum({samples}: OnsetSnapshot): OnsetSpectrum {
  const onsetIndex = PRE_ONSET_HOP_COUNT * HOP_SIZE;
  const afterSamples = samples.subarray(onsetIndex);
  const beforeSamples = samples
    .subarray(0, onsetIndex)
    .subarray(-afterSamples.length);
  const before = computeShortSpectrum(beforeSamples);
  const after =
    afterSamples.length > SHORT_FFT_SIZE
      ? computeLongSpectrum(afterSamples)
      : computeShortSpectrum(afterSamples);
  const bandFloors = measureBandFloors(after);
  return {
    before,
    after,
    bandFloors,
    peaks: listAddedPeaks(before, after, bandFloors),
  };
}
