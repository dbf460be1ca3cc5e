import {computeOnsetSpectrum, type OnsetSpectrum} from './onsetSpectrum';
import type {OnsetSnapshot} from './onsetTracker';
import {
  computePitchSalience,
  getSalience,
  listSalientPitches,
  type PitchSalience,
} from './pitchSalience';

const SALIENT_PITCH_COUNT = 6;

/** What all candidate notes of one snapshot share. */
export interface OnsetAnalysis extends OnsetSnapshot, OnsetSpectrum {
  readonly salience: PitchSalience;
  /** Fractional MIDI numbers, most salient first. */
  readonly salientPitches: readonly number[];
  readonly maxSalience: number;
}

export function analyzeOnset(snapshot: OnsetSnapshot): OnsetAnalysis {
  const spectrum = computeOnsetSpectrum(snapshot);
  const salience = computePitchSalience(spectrum.peaks);
  const salientPitches = listSalientPitches(salience, SALIENT_PITCH_COUNT);
  const maxSalience = getSalience(salience, salientPitches[0] ?? 0);
  return {...snapshot, ...spectrum, salience, salientPitches, maxSalience};
}
