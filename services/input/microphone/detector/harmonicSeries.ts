import {MIDDLE_C} from '../../../../domain/music/pitch';
import {convertPitchToHz} from '../../../../domain/music/frequency';
import type {SpectralPeak} from './onsetSpectrum';

export const PARTIAL_COUNT = 12;

const MIDDLE_C_INHARMONICITY = 3e-4;
const MIN_INHARMONICITY = 1.2e-4;
const SEMITONES_PER_INHARMONICITY_DOUBLING = 8;
/** From an electronic keyboard's exact harmonics to a small upright's stiff strings. */
const INHARMONICITY_FACTORS = [1, 0.5, 0, 1.6, 2.5];
/** A peak within this share of a partial's frequency belongs to the partial: 26 cents. */
const MATCH_TOLERANCE = 0.015;

interface HarmonicSeries {
  readonly fundamentalHz: number;
  /** The coefficient B in f(n) = n f sqrt(1 + B n²). */
  readonly inharmonicity: number;
}

export interface SeriesFit extends HarmonicSeries {
  /** Summed weight of the peaks that lie on the series. */
  readonly matchedWeight: number;
}

export function getTypicalInharmonicity(pitch: number): number {
  const doublingCount =
    (pitch - MIDDLE_C) / SEMITONES_PER_INHARMONICITY_DOUBLING;
  return Math.max(
    MIN_INHARMONICITY,
    MIDDLE_C_INHARMONICITY * 2 ** doublingCount,
  );
}

/** Returns a partial's frequency divided by the first partial's. */
export function getPartialRatio(
  partialNumber: number,
  inharmonicity: number,
): number {
  const stretch = 1 + inharmonicity * (partialNumber * partialNumber - 1);
  return partialNumber * Math.sqrt(stretch);
}

/** Moves the fundamental to the weighted mean of what the matching peaks imply. */
function matchPeaks(
  peaks: readonly SpectralPeak[],
  {fundamentalHz, inharmonicity}: HarmonicSeries,
): SeriesFit {
  let matchedWeight = 0;
  let weightedError = 0;
  for (const {frequencyHz, weight} of peaks) {
    const ratio = frequencyHz / fundamentalHz;
    const partialNumber = Math.round(ratio);
    if (partialNumber < 1 || partialNumber > PARTIAL_COUNT) {
      continue;
    }
    const error = ratio / getPartialRatio(partialNumber, inharmonicity) - 1;
    const closeness = 1 - (error / MATCH_TOLERANCE) ** 2;
    if (closeness > 0) {
      matchedWeight += weight * closeness;
      weightedError += weight * closeness * error;
    }
  }
  const meanError = matchedWeight > 0 ? weightedError / matchedWeight : 0;
  return {
    fundamentalHz: fundamentalHz * (1 + meanError),
    inharmonicity,
    matchedWeight,
  };
}

/** Returns the series near the fractional MIDI number `pitch` that best fits `peaks`. */
export function fitHarmonicSeries(
  peaks: readonly SpectralPeak[],
  pitch: number,
): SeriesFit {
  const fundamentalHz = convertPitchToHz(pitch);
  const typicalInharmonicity = getTypicalInharmonicity(pitch);
  return INHARMONICITY_FACTORS.map(factor => {
    const inharmonicity = factor * typicalInharmonicity;
    return matchPeaks(peaks, matchPeaks(peaks, {fundamentalHz, inharmonicity}));
  }).reduce((best, fit) =>
    fit.matchedWeight > best.matchedWeight ? fit : best,
  );
}
