import {getItemAt} from '../../../../domain/getItemAt';
import {fitCandidate, type Candidate} from './candidates';
import {classifyNote} from './noteClassifier';
import {extractNoteFeatures} from './noteFeatures';
import type {OnsetAnalysis} from './onsetAnalysis';

/** By stage. A clear note is accepted at once, and a doubtful one waits for more audio. */
const EXPECTED_NOTE_THRESHOLDS = [0.995, 0.98, 0.95, 0.9];
const UNEXPECTED_NOTE_THRESHOLD = 0.95;
/** An unexpected note costs the child a miss, and a short syllable can pass for one at earlier stages. */
export const UNEXPECTED_NOTE_STAGE_INDEX = 2;
/** The longest window gives the most exact frequency. */
export const PITCH_STAGE_INDEX = 3;

/** A second note this probable among this many salient pitches makes a strike a chord. */
const SECOND_NOTE_THRESHOLD = 0.5;
const SINGLE_NOTE_CANDIDATE_COUNT = 3;

export function isNoteStruck(
  analysis: OnsetAnalysis,
  candidate: Candidate,
  expectedNotes: readonly number[],
): boolean {
  const threshold = expectedNotes.includes(candidate.midi)
    ? getItemAt(EXPECTED_NOTE_THRESHOLDS, analysis.stageIndex)
    : UNEXPECTED_NOTE_THRESHOLD;
  const features = extractNoteFeatures(analysis, candidate, expectedNotes);
  return classifyNote(features) >= threshold;
}

/** Returns the fundamental if the onset is one clear note. Uses neither the tuning nor the expected notes. */
export function findSingleNoteHz(analysis: OnsetAnalysis): number | undefined {
  const [note, secondNote] = analysis.salientPitches
    .slice(0, SINGLE_NOTE_CANDIDATE_COUNT)
    .map(pitch => {
      const candidate = fitCandidate(analysis, pitch, 0);
      const features = extractNoteFeatures(analysis, candidate, []);
      return {...candidate, probability: classifyNote(features)};
    })
    .filter(({probability}) => probability >= SECOND_NOTE_THRESHOLD);
  const isClear = note && note.probability >= UNEXPECTED_NOTE_THRESHOLD;
  return isClear && !secondNote ? note.fundamentalHz : undefined;
}
