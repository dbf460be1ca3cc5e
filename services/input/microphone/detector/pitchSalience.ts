import {convertHzToPitch} from '../../../../domain/music/frequency';
import {
  getPartialRatio,
  getTypicalInharmonicity,
  PARTIAL_COUNT,
} from './harmonicSeries';
import type {SpectralPeak} from './onsetSpectrum';

/** Fractional MIDI numbers: C2 to C7, each on a piano that is 2 semitones off. */
const MIN_PITCH = 34;
const MAX_PITCH = 98;
const STEPS_PER_SEMITONE = 10;
const STEP_COUNT = (MAX_PITCH - MIN_PITCH) * STEPS_PER_SEMITONE;
/** A vote fades to zero at this distance. */
const VOTE_RADIUS_STEPS = 3;
/** Favours a fundamental over its subharmonics, which match the same peaks. */
const PARTIAL_WEIGHT_DECAY = 0.88;
const MIN_CANDIDATE_DISTANCE_SEMITONES = 0.7;

/** For each pitch, in steps of 10 cents, the weight of the peaks on its partials. */
export type PitchSalience = Float32Array;

function convertPitchToStep(pitch: number): number {
  return (pitch - MIN_PITCH) * STEPS_PER_SEMITONE;
}

function convertStepToPitch(step: number): number {
  return MIN_PITCH + step / STEPS_PER_SEMITONE;
}

function addVote(salience: PitchSalience, pitch: number, weight: number): void {
  const center = convertPitchToStep(pitch);
  const firstStep = Math.max(0, Math.ceil(center - VOTE_RADIUS_STEPS));
  const endStep = Math.min(STEP_COUNT, center + VOTE_RADIUS_STEPS);
  for (let step = firstStep; step < endStep; step++) {
    const distance = (step - center) / VOTE_RADIUS_STEPS;
    salience[step] = (salience[step] ?? 0) + weight * (1 - distance * distance);
  }
}

/** Each peak votes for every fundamental of which it can be a partial. */
export function computePitchSalience(
  peaks: readonly SpectralPeak[],
): PitchSalience {
  const salience = new Float32Array(STEP_COUNT);
  for (const {frequencyHz, weight} of peaks) {
    for (let number = 1; number <= PARTIAL_COUNT; number++) {
      const harmonicPitch = convertHzToPitch(frequencyHz / number);
      if (harmonicPitch < MIN_PITCH) {
        break;
      }
      const inharmonicity = getTypicalInharmonicity(harmonicPitch);
      addVote(
        salience,
        convertHzToPitch(frequencyHz / getPartialRatio(number, inharmonicity)),
        weight * PARTIAL_WEIGHT_DECAY ** (number - 1),
      );
    }
  }
  return salience;
}

export function getSalience(salience: PitchSalience, pitch: number): number {
  return salience[Math.round(convertPitchToStep(pitch))] ?? 0;
}

/** Returns the most salient pitch within `radiusSemitones` of `centerPitch`. */
export function findPitchNear(
  salience: PitchSalience,
  centerPitch: number,
  radiusSemitones: number,
): number {
  const firstStep = Math.ceil(
    convertPitchToStep(centerPitch - radiusSemitones),
  );
  const lastStep = convertPitchToStep(centerPitch + radiusSemitones);
  let bestPitch = centerPitch;
  for (let step = firstStep; step <= lastStep; step++) {
    if ((salience[step] ?? 0) > getSalience(salience, bestPitch)) {
      bestPitch = convertStepToPitch(step);
    }
  }
  return bestPitch;
}

/** Returns up to `count` distinct pitches, most salient first. */
export function listSalientPitches(
  salience: PitchSalience,
  count: number,
): number[] {
  const maxima = [];
  for (let step = 1; step < STEP_COUNT - 1; step++) {
    const value = salience[step] ?? 0;
    if (
      value > (salience[step - 1] ?? 0) &&
      value >= (salience[step + 1] ?? 0)
    ) {
      maxima.push({pitch: convertStepToPitch(step), value});
    }
  }
  maxima.sort((first, second) => second.value - first.value);

  const pitches: number[] = [];
  for (const {pitch} of maxima) {
    if (pitches.length === count) {
      break;
    }
    const isDistinct = pitches.every(
      other => Math.abs(other - pitch) >= MIN_CANDIDATE_DISTANCE_SEMITONES,
    );
    if (isDistinct) {
      pitches.push(pitch);
    }
  }
  return pitches;
}
