import {getItemAt} from '../../../../domain/getItemAt';
import {
  ANALYSIS_RATE_HZ,
  FRAME_SIZE,
  HOP_SIZE,
  HOPS_PER_FRAME,
  MAX_FREQUENCY_HZ,
  MIN_FREQUENCY_HZ,
} from './analysisFormat';
import type {OnsetAnalysis} from './onsetAnalysis';
import {getNoiseFloor} from './onsetSpectrum';
import {PRE_ONSET_HOP_COUNT} from './onsetTracker';
import {
  getMagnitude,
  getMagnitudeAt,
  getNearestBin,
  interpolatePeakHz,
  isPeak,
  type Spectrum,
} from './spectrum';

/** A partial's peak lies within this share of its frequency, plus `SEARCH_MARGIN_HZ`. */
const SEARCH_TOLERANCE = 0.008;
const SEARCH_MARGIN_HZ = 6;
/** A share of the frequency: about 3 cents, the drift of a steady piano partial. */
const DRIFT_UNIT = 0.002;
const MIN_RESIDUAL = 0.01;

/** The frames that end at, are centred on, and start at the onset. */
const BEFORE_FRAME_INDEX = PRE_ONSET_HOP_COUNT - 1;
const ATTACK_FRAME_INDEX = BEFORE_FRAME_INDEX + HOPS_PER_FRAME / 2;
const AFTER_FRAME_INDEX = BEFORE_FRAME_INDEX + HOPS_PER_FRAME;

const LEVEL_FEATURE_COUNT = 6;
const STABILITY_FEATURE_COUNT = 6;

export interface MeasuredPartial {
  readonly frequencyHz: number;
  /** From the predicted frequency, as a share of the search radius; 0 without a peak. */
  readonly deviation: number;
  readonly magnitude: number;
  readonly frameBin: number;
}

/** Scales a ratio of magnitudes for the classifier: 1 is about 17 dB. */
export function compareLevels(magnitude: number, reference: number): number {
  return 0.5 * Math.log(magnitude / reference);
}

/** Returns the strongest peak near `predictedHz`, or undefined outside the analysed band. */
export function findPartial(
  after: Spectrum,
  predictedHz: number,
): MeasuredPartial | undefined {
  const radiusHz = SEARCH_MARGIN_HZ + SEARCH_TOLERANCE * predictedHz;
  const minHz = predictedHz - radiusHz;
  const maxHz = predictedHz + radiusHz;
  if (predictedHz < MIN_FREQUENCY_HZ || maxHz > MAX_FREQUENCY_HZ) {
    return undefined;
  }
  let peakBin = 0;
  const lastBin = getNearestBin(after, maxHz);
  for (let bin = getNearestBin(after, minHz); bin <= lastBin; bin++) {
    if (
      getMagnitude(after, bin) > getMagnitude(after, peakBin) &&
      isPeak(after, bin)
    ) {
      peakBin = bin;
    }
  }
  const frequencyHz =
    peakBin > 0 ? interpolatePeakHz(after, peakBin) : predictedHz;
  return {
    frequencyHz,
    deviation: (frequencyHz - predictedHz) / radiusHz,
    magnitude: getMagnitudeAt(after, frequencyHz),
    frameBin: Math.round((frequencyHz * FRAME_SIZE) / ANALYSIS_RATE_HZ),
  };
}

function getFrameLevel(
  frames: readonly Spectrum[],
  frameIndex: number,
  {frameBin, magnitude}: MeasuredPartial,
): number {
  const frame = getItemAt(frames, frameIndex);
  return compareLevels(getMagnitude(frame, frameBin), magnitude);
}

function getPhase(
  frames: readonly Spectrum[],
  frameIndex: number,
  {frameBin}: MeasuredPartial,
): number {
  const {complex} = getItemAt(frames, frameIndex);
  return Math.atan2(complex[2 * frameBin + 1] ?? 0, complex[2 * frameBin] ?? 0);
}

/** Compares the frequency between a frame and the next with the partial's mean. A voice glides; a string does not. */
function measureDrift(
  frames: readonly Spectrum[],
  frameIndex: number,
  partial: MeasuredPartial,
): number {
  const expectedCycles = (partial.frequencyHz * HOP_SIZE) / ANALYSIS_RATE_HZ;
  const phaseAdvance =
    getPhase(frames, frameIndex + 1, partial) -
    getPhase(frames, frameIndex, partial);
  const errorCycles = phaseAdvance / (2 * Math.PI) - expectedCycles;
  const drift = Math.abs(errorCycles - Math.round(errorCycles));
  return 0.5 * Math.log1p(drift / expectedCycles / DRIFT_UNIT);
}

/**
 * Extrapolates the partial across the onset and returns the error. A string that
 * is struck again changes its phase even when its level stays the same.
 */
function measurePredictionError(
  frames: readonly Spectrum[],
  partial: MeasuredPartial,
): number {
  const hopCount = HOPS_PER_FRAME / 2;
  const phase = getPhase(frames, BEFORE_FRAME_INDEX, partial);
  const advance =
    phase - getPhase(frames, BEFORE_FRAME_INDEX - hopCount, partial);
  const phaseError =
    getPhase(frames, AFTER_FRAME_INDEX, partial) - phase - 2 * advance;
  const ratio =
    getMagnitude(getItemAt(frames, BEFORE_FRAME_INDEX), partial.frameBin) /
    getMagnitude(getItemAt(frames, AFTER_FRAME_INDEX), partial.frameBin);
  const residual = Math.hypot(
    1 - ratio * Math.cos(phaseError),
    ratio * Math.sin(phaseError),
  );
  return compareLevels(residual + MIN_RESIDUAL, 1);
}

/** Is the partial strong, new, above the noise, in tune, sudden and decaying? */
export function listLevelFeatures(
  {before, after, bandFloors, frames}: OnsetAnalysis,
  partial: MeasuredPartial | undefined,
): number[] {
  if (!partial) {
    return new Array<number>(LEVEL_FEATURE_COUNT).fill(0);
  }
  const {magnitude, frequencyHz} = partial;
  return [
    // Shifted, so that the zeros of an absent partial mean a very weak one.
    3 + compareLevels(magnitude, after.maxMagnitude),
    compareLevels(magnitude, getMagnitudeAt(before, frequencyHz)),
    compareLevels(magnitude, getNoiseFloor(bandFloors, frequencyHz)),
    partial.deviation,
    getFrameLevel(frames, ATTACK_FRAME_INDEX, partial),
    getFrameLevel(frames, frames.length - 1, partial),
  ];
}

/** Did the partial start at the onset, and has it kept its frequency since? */
export function listStabilityFeatures(
  {frames}: OnsetAnalysis,
  partial: MeasuredPartial | undefined,
): number[] {
  if (!partial) {
    return new Array<number>(STABILITY_FEATURE_COUNT).fill(0);
  }
  const middleFrameIndex = Math.floor(
    (AFTER_FRAME_INDEX + frames.length - 1) / 2,
  );
  return [
    getFrameLevel(frames, BEFORE_FRAME_INDEX, partial),
    getFrameLevel(frames, AFTER_FRAME_INDEX, partial),
    measurePredictionError(frames, partial),
    measureDrift(frames, AFTER_FRAME_INDEX - 1, partial),
    measureDrift(frames, middleFrameIndex, partial),
    measureDrift(frames, frames.length - 2, partial),
  ];
}
