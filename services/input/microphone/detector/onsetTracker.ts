import {getItemAt} from '../../../../domain/getItemAt';
import {
  ANALYSIS_RATE_HZ,
  FRAME_SIZE,
  HOP_DURATION_MS,
  HOP_SIZE,
} from './analysisFormat';
import {createOnsetDetector} from './onsetDetector';
import {createResampler} from './resampler';
import {createSpectrumAnalyzer, type Spectrum} from './spectrum';

/** An onset is analysed after 64, 102, 154 and 205 ms, with more audio each time. */
export const STAGE_HOP_COUNTS: readonly number[] = [5, 8, 12, 16];
/** Hops that a snapshot holds from before its onset. */
export const PRE_ONSET_HOP_COUNT = 8;

const HISTORY_HOP_COUNT = PRE_ONSET_HOP_COUNT + Math.max(...STAGE_HOP_COUNTS);
/** Hops from an onset to the frame in which the onset detector reports it. */
const DETECTION_DELAY_HOPS = 3;
const MIN_ONSET_DISTANCE_HOPS = 4;
/** A much stronger onset replaces one this close before it, such as the noise of a finger on the key. */
const REPLACEMENT_DISTANCE_HOPS = 6;
const REPLACEMENT_STRENGTH_RATIO = 5;
/** Per hop: about 1.4 dB a second. */
const RECENT_PEAK_DECAY = 0.998;

interface Onset {
  /** From the first sample of the stream. */
  readonly timeMs: number;
  /** Peak spectral flux. */
  readonly strength: number;
  /** Time since the previous onset. */
  readonly intervalMs: number;
}

/** The audio around an onset, from `PRE_ONSET_HOP_COUNT` hops before it to the end of a stage. */
export interface OnsetSnapshot {
  readonly onset: Onset;
  readonly stageIndex: number;
  readonly endTimeMs: number;
  readonly samples: Float32Array;
  /** One a hop. Frame `PRE_ONSET_HOP_COUNT - 1` ends at the onset. */
  readonly frames: readonly Spectrum[];
  /** The largest magnitude of the last several seconds. */
  readonly recentPeak: number;
}

/** Returns a function that consumes audio and calls `onSnapshot` at each stage of each onset. */
export function createOnsetTracker(
  sampleRate: number,
  onSnapshot: (snapshot: OnsetSnapshot) => void,
): (chunk: Float32Array) => void {
  const resample = createResampler(sampleRate, ANALYSIS_RATE_HZ);
  const computeSpectrum = createSpectrumAnalyzer(FRAME_SIZE);
  const history = new Float32Array(HISTORY_HOP_COUNT * HOP_SIZE);
  const silentFrame = computeSpectrum(history.subarray(-FRAME_SIZE));
  const frames = new Array<Spectrum>(HISTORY_HOP_COUNT).fill(silentFrame);
  const detectOnset = createOnsetDetector(silentFrame.magnitudes.length);
  const onsetsByHopIndex = new Map<number, Onset>();
  let lastOnsetHopIndex = -Infinity;
  let recentPeak = 0;
  let hopIndex = 0;
  let missingSampleCount = HOP_SIZE;

  function recordOnset(strength: number): void {
    const onsetHopIndex = hopIndex - DETECTION_DELAY_HOPS;
    const distanceHops = onsetHopIndex - lastOnsetHopIndex;
    let intervalMs = distanceHops * HOP_DURATION_MS;
    const lastOnset = onsetsByHopIndex.get(lastOnsetHopIndex);
    if (
      lastOnset &&
      distanceHops <= REPLACEMENT_DISTANCE_HOPS &&
      strength > REPLACEMENT_STRENGTH_RATIO * lastOnset.strength
    ) {
      onsetsByHopIndex.delete(lastOnsetHopIndex);
      intervalMs += lastOnset.intervalMs;
    } else if (distanceHops < MIN_ONSET_DISTANCE_HOPS) {
      return;
    }
    const timeMs = onsetHopIndex * HOP_DURATION_MS;
    onsetsByHopIndex.set(onsetHopIndex, {timeMs, strength, intervalMs});
    lastOnsetHopIndex = onsetHopIndex;
  }

  function emitSnapshot(stageIndex: number): void {
    const stageHopCount = getItemAt(STAGE_HOP_COUNTS, stageIndex);
    const onset = onsetsByHopIndex.get(hopIndex - stageHopCount);
    if (!onset) {
      return;
    }
    const hopCount = PRE_ONSET_HOP_COUNT + stageHopCount;
    onSnapshot({
      onset,
      stageIndex,
      endTimeMs: hopIndex * HOP_DURATION_MS,
      samples: history.slice(-hopCount * HOP_SIZE),
      frames: frames.slice(-hopCount),
      recentPeak,
    });
  }

  function processHop(): void {
    hopIndex += 1;
    const frame = computeSpectrum(history.subarray(-FRAME_SIZE));
    frames.shift();
    frames.push(frame);
    recentPeak = Math.max(recentPeak * RECENT_PEAK_DECAY, frame.maxMagnitude);
    const strength = detectOnset(frame);
    if (strength > 0) {
      recordOnset(strength);
    }
    // The latest stage belongs to the oldest onset, whose notes come first.
    for (let index = STAGE_HOP_COUNTS.length - 1; index >= 0; index--) {
      emitSnapshot(index);
    }
    onsetsByHopIndex.delete(hopIndex - HISTORY_HOP_COUNT);
    history.copyWithin(0, HOP_SIZE);
  }

  return chunk => {
    let remaining = resample(chunk);
    while (remaining.length > 0) {
      const part = remaining.subarray(0, missingSampleCount);
      remaining = remaining.subarray(part.length);
      history.set(part, history.length - missingSampleCount);
      missingSampleCount -= part.length;
      if (missingSampleCount === 0) {
        missingSampleCount = HOP_SIZE;
        processHop();
      }
    }
  };
}
