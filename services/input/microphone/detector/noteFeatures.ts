import {MIDDLE_C, SEMITONES_PER_OCTAVE} from '../../../../domain/music/pitch';
import type {Candidate} from './candidates';
import {getPartialRatio, getTypicalInharmonicity} from './harmonicSeries';
import type {OnsetAnalysis} from './onsetAnalysis';
import {STAGE_HOP_COUNTS} from './onsetTracker';
import {
  compareLevels,
  findPartial,
  listLevelFeatures,
  listStabilityFeatures,
} from './partialFeatures';
import {getSalience} from './pitchSalience';

/**
 * Multiples of the fundamental at which the spectrum is measured. Energy at the
 * halves, thirds and quarters shows that the candidate's partials may belong to a
 * key an octave, a twelfth or two octaves lower.
 */
const MAIN_PARTIAL_NUMBERS = [1, 2, 3, 4, 5, 6, 0.5, 1.5];
const OTHER_PARTIAL_NUMBERS = [
  ...[7, 8, 9, 10, 11, 12],
  ...[5, 7, 9, 11, 13, 15].map(numerator => numerator / 2),
  ...[1, 2, 4, 5].map(numerator => numerator / 3),
  ...[1, 3, 5, 7].map(numerator => numerator / 4),
  ...[7, 8, 10, 11].map(numerator => numerator / 3),
];

/** In semitones: the keys that share the most partials with a candidate. */
const HARMONIC_INTERVALS = [-24, -19, -12, -7, -5, 5, 7, 12, 19, 24];
const NEIGHBOR_INTERVALS = [-2, -1, 1, 2];
const RELATED_INTERVALS = [...HARMONIC_INTERVALS, ...NEIGHBOR_INTERVALS];

/** Keeps ratios of salience and peak weight finite. */
const WEIGHT_FLOOR = 0.05;
const TYPICAL_ONSET_STRENGTH = 20;
const TYPICAL_ONSET_INTERVAL_MS = 200;
const MAX_ONSET_INTERVAL_MS = 600;

/** Features are limited to plus or minus this value. */
const MAX_FEATURE_VALUE = 3.9;

function getRelativeSalience(analysis: OnsetAnalysis, pitch: number): number {
  const {salience, maxSalience} = analysis;
  return (2 * getSalience(salience, pitch)) / (maxSalience + WEIGHT_FLOOR);
}

function listOnsetFeatures(analysis: OnsetAnalysis): number[] {
  const {onset, stageIndex, before, after, recentPeak} = analysis;
  return [
    ...STAGE_HOP_COUNTS.map((_, index) => Number(index === stageIndex)),
    compareLevels(onset.strength, TYPICAL_ONSET_STRENGTH),
    compareLevels(
      Math.min(onset.intervalMs, MAX_ONSET_INTERVAL_MS),
      TYPICAL_ONSET_INTERVAL_MS,
    ),
    compareLevels(after.maxMagnitude, before.maxMagnitude),
    compareLevels(after.maxMagnitude, recentPeak),
    Math.log1p(analysis.maxSalience),
  ];
}

function listSeriesFeatures(
  analysis: OnsetAnalysis,
  {pitch, inharmonicity, matchedWeight}: Candidate,
): number[] {
  const totalWeight = analysis.peaks.reduce(
    (sum, {weight}) => sum + weight,
    WEIGHT_FLOOR,
  );
  return [
    (pitch - MIDDLE_C) / SEMITONES_PER_OCTAVE,
    inharmonicity / getTypicalInharmonicity(pitch),
    Math.log1p(matchedWeight),
    (2 * matchedWeight) / totalWeight,
    ...[0, ...RELATED_INTERVALS].map(interval =>
      getRelativeSalience(analysis, pitch + interval),
    ),
  ];
}

function listExpectationFeatures(
  analysis: OnsetAnalysis,
  {midi, pitch}: Candidate,
  expectedNotes: readonly number[],
): number[] {
  const otherSaliences = expectedNotes
    .filter(other => other !== midi)
    .map(other => getRelativeSalience(analysis, pitch + other - midi));
  const maxOtherSalience = Math.max(0, ...otherSaliences);
  return [
    Number(expectedNotes.length === 0),
    Math.min(otherSaliences.length, 3) / 2,
    maxOtherSalience,
    Math.min(maxOtherSalience, ...otherSaliences),
    ...[0, ...RELATED_INTERVALS].map(interval =>
      Number(expectedNotes.includes(midi + interval)),
    ),
  ];
}

/** Returns the classifier's input. A change here needs `scripts/detector` to be run again. */
export function extractNoteFeatures(
  analysis: OnsetAnalysis,
  candidate: Candidate,
  expectedNotes: readonly number[],
): number[] {
  const {fundamentalHz, inharmonicity} = candidate;
  const features = [
    ...listExpectationFeatures(analysis, candidate, expectedNotes),
    ...listOnsetFeatures(analysis),
    ...listSeriesFeatures(analysis, candidate),
  ];
  for (const number of [...MAIN_PARTIAL_NUMBERS, ...OTHER_PARTIAL_NUMBERS]) {
    const predictedHz = fundamentalHz * getPartialRatio(number, inharmonicity);
    const partial = findPartial(analysis.after, predictedHz);
    features.push(...listLevelFeatures(analysis, partial));
    if (MAIN_PARTIAL_NUMBERS.includes(number)) {
      features.push(...listStabilityFeatures(analysis, partial));
    }
  }
  return features.map(value =>
    Math.max(-MAX_FEATURE_VALUE, Math.min(MAX_FEATURE_VALUE, value)),
  );
}
