import {convertHzToPitch} from '../../../../domain/music/frequency';
import {fitHarmonicSeries, type SeriesFit} from './harmonicSeries';
import type {OnsetAnalysis} from './onsetAnalysis';
import {findPitchNear} from './pitchSalience';
import type {Tuning} from './tuningTracker';

/** A key that the onset may have come from. */
export interface Candidate extends SeriesFit {
  readonly midi: number;
  /** The measured fundamental, as a fractional MIDI number. */
  readonly pitch: number;
}

/** `tuningOffset` is the piano's distance from A4 = 440 Hz, in semitones. */
export function fitCandidate(
  {peaks}: OnsetAnalysis,
  approximatePitch: number,
  tuningOffset: number,
): Candidate {
  const fit = fitHarmonicSeries(peaks, approximatePitch);
  const pitch = convertHzToPitch(fit.fundamentalHz);
  return {...fit, pitch, midi: Math.round(pitch - tuningOffset)};
}

/** Returns undefined when the best fit near `midi` belongs to a neighbouring key. */
export function fitExpectedCandidate(
  analysis: OnsetAnalysis,
  midi: number,
  {offset, keyRadius}: Tuning,
): Candidate | undefined {
  const pitch = findPitchNear(analysis.salience, midi + offset, keyRadius);
  const candidate = fitCandidate(analysis, pitch, offset);
  const distance = Math.abs(candidate.pitch - offset - midi);
  return distance <= keyRadius ? {...candidate, midi} : undefined;
}

/** Returns the other keys that the spectrum suggests, most salient first. */
export function listUnexpectedCandidates(
  analysis: OnsetAnalysis,
  expectedNotes: readonly number[],
  tuningOffset: number,
): Candidate[] {
  return analysis.salientPitches
    .filter(pitch => !expectedNotes.includes(Math.round(pitch - tuningOffset)))
    .map(pitch => fitCandidate(analysis, pitch, tuningOffset))
    .filter(({midi}) => !expectedNotes.includes(midi));
}
