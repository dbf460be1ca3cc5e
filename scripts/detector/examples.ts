/** Renders random clips and labels the detector's candidates in them. */
import {pickItem, type RandomSource} from '../../domain/random';
import {ANALYSIS_RATE_HZ} from '../../services/input/microphone/detector/analysisFormat';
import {
  fitExpectedCandidate,
  listUnexpectedCandidates,
} from '../../services/input/microphone/detector/candidates';
import {CENTS_PER_SEMITONE} from '../../domain/music/frequency';
import {UNEXPECTED_NOTE_STAGE_INDEX} from '../../services/input/microphone/detector/noteDecision';
import {extractNoteFeatures} from '../../services/input/microphone/detector/noteFeatures';
import {
  analyzeOnset,
  type OnsetAnalysis,
} from '../../services/input/microphone/detector/onsetAnalysis';
import {
  createOnsetTracker,
  type OnsetSnapshot,
} from '../../services/input/microphone/detector/onsetTracker';
import {renderNotes, type TimedNote} from '../../test/audio/renderNotes';
import {pickNumber} from '../../test/audio/signal';
import {createSeededRandom} from '../../test/seededRandom';
import {loadInstruments, varyInstrument} from './instruments';
import {pickAttempts, pickExpectedNotes, type Attempt} from './performance';
import {renderScene} from './scene';
import {readEffects, readVoices} from './sources';

const CLIP_SECONDS = 12;
const PIANO_CLIP_SHARE = 0.85;
const VARIED_INSTRUMENT_SHARE = 0.85;
/** Must equal `FEATURE_SCALE` in fitClassifier.py. */
const FEATURE_SCALE = 32;
/** Most candidates are unexpected keys that were not played; a sample of them is enough. */
const UNEXPECTED_NEGATIVE_SHARE = 0.4;
/** A note belongs to an onset this close, and not to one beyond the second distance. */
const OWN_NOTE_DISTANCE_MS = 75;
const OTHER_NOTE_DISTANCE_MS = 125;
/** A note that has sounded for less time cannot be heard yet. */
const MIN_AUDIBLE_MS = 20;

interface Clip {
  readonly random: RandomSource;
  readonly attempts: readonly Attempt[];
  readonly playedNotes: readonly TimedNote[];
  readonly detuneCents: number;
}

/** Returns whether the onset is a strike of `midi`, or undefined where either answer is fair. */
function getLabel(
  {playedNotes}: Clip,
  {onset, endTimeMs}: OnsetSnapshot,
  midi: number,
): boolean | undefined {
  const distanceMs = Math.min(
    ...playedNotes
      .filter(note => note.midi === midi)
      .map(note => 1000 * note.onsetSeconds)
      .filter(timeMs => timeMs < endTimeMs - MIN_AUDIBLE_MS)
      .map(timeMs => Math.abs(timeMs - onset.timeMs)),
  );
  if (distanceMs > OTHER_NOTE_DISTANCE_MS) {
    return false;
  }
  return distanceMs <= OWN_NOTE_DISTANCE_MS ? true : undefined;
}

/** Between attempts the app waits for the next one, which may repeat the last. */
function pickExpectedNotesAt(
  {random, attempts}: Clip,
  timeMs: number,
): number[] {
  const listKeys = (attempt = pickItem(random, attempts)) =>
    attempt.notes.map(note => note.midi);
  const index = attempts.findIndex(({notes}) =>
    notes.some(
      note => 1000 * note.onsetSeconds > timeMs - OWN_NOTE_DISTANCE_MS,
    ),
  );
  return pickExpectedNotes(
    random,
    listKeys(attempts[index]),
    listKeys(attempts[index - 1]),
  );
}

function listRows(
  clip: Clip,
  analysis: OnsetAnalysis,
  includesUnexpected: boolean,
): number[][] {
  const {random, detuneCents} = clip;
  const expectedNotes = pickExpectedNotesAt(clip, analysis.onset.timeMs);
  const offset =
    detuneCents / CENTS_PER_SEMITONE + pickNumber(random, -0.1, 0.1);
  const tuning = {offset, keyRadius: 0.5};
  const candidates = expectedNotes.flatMap(
    midi => fitExpectedCandidate(analysis, midi, tuning) ?? [],
  );
  if (includesUnexpected) {
    candidates.push(
      ...listUnexpectedCandidates(analysis, expectedNotes, offset),
    );
  }
  return candidates.flatMap(candidate => {
    const label = getLabel(clip, analysis, candidate.midi);
    const isKept =
      label ||
      expectedNotes.includes(candidate.midi) ||
      random() < UNEXPECTED_NEGATIVE_SHARE;
    if (label === undefined || !isKept) {
      return [];
    }
    const features = extractNoteFeatures(analysis, candidate, expectedNotes);
    return [
      [
        Number(label),
        ...features.map(value => Math.round(FEATURE_SCALE * value)),
      ],
    ];
  });
}

/** Returns a function that gives the examples of the clip with a seed. A row is the label and then the features. */
export function createExampleSource(): (seed: number) => number[][] {
  const pickInstrument = loadInstruments();
  const sampleRate = ANALYSIS_RATE_HZ;
  const sources = {voices: readVoices(), effects: readEffects()};

  return seed => {
    const random = createSeededRandom(seed);
    const attempts = pickAttempts(random, CLIP_SECONDS - 0.5);
    if (attempts.length === 0) {
      return [];
    }
    const hasPiano = random() < PIANO_CLIP_SHARE;
    const playedNotes = hasPiano ? attempts.flatMap(({notes}) => notes) : [];
    const detuneCents = pickNumber(random, -50, 50);
    const instrument = pickInstrument(random);
    const piano = renderNotes(playedNotes, {
      sampleRate,
      detuneCents,
      instrument:
        random() < VARIED_INSTRUMENT_SHARE
          ? varyInstrument(random, instrument)
          : instrument,
      releaseSeconds: pickNumber(random, 0.08, 0.6),
    });
    const scene = {
      ...sources,
      random,
      sampleRate,
      length: CLIP_SECONDS * sampleRate,
    };
    const clip = {random, attempts, playedNotes, detuneCents};
    const rows: number[][] = [];
    const trackOnsets = createOnsetTracker(sampleRate, snapshot => {
      const analysis = analyzeOnset(snapshot);
      // Rendering takes most of the time, so each onset is used with two draws of the expected notes.
      rows.push(
        ...listRows(
          clip,
          analysis,
          snapshot.stageIndex >= UNEXPECTED_NOTE_STAGE_INDEX,
        ),
        ...listRows(clip, analysis, false),
      );
    });
    trackOnsets(renderScene(scene, hasPiano ? piano : undefined));
    return rows;
  };
}
