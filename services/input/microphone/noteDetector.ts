import {
  fitExpectedCandidate,
  listUnexpectedCandidates,
  type Candidate,
} from './detector/candidates';
import {CENTS_PER_SEMITONE} from '../../../domain/music/frequency';
import {
  findSingleNoteHz,
  isNoteStruck,
  PITCH_STAGE_INDEX,
  UNEXPECTED_NOTE_STAGE_INDEX,
} from './detector/noteDecision';
import {analyzeOnset, type OnsetAnalysis} from './detector/onsetAnalysis';
import {createOnsetTracker, type OnsetSnapshot} from './detector/onsetTracker';
import {createReportHistory} from './detector/reportHistory';
import {createTuningTracker} from './detector/tuningTracker';
import {estimateVelocity} from './detector/velocity';

export interface DetectedNote {
  readonly midi: number;
  /** 1 to 127, from the level at the microphone. */
  readonly velocity: number;
  /** From the estimated onset to the end of the samples consumed. */
  readonly latencyMs: number;
}

export interface NoteDetectorOptions {
  readonly sampleRate: number;
  /** May call `setExpectedNotes`. */
  readonly onNoteOn: (note: DetectedNote) => void;
  /** The piano's distance from A4 = 440 Hz; negative is flat. */
  readonly tuningOffsetCents?: number;
  /** Receives the fundamental of each clear single note, whatever the tuning and the expected notes. */
  readonly onPitch?: (frequencyHz: number) => void;
}

export interface NoteDetector {
  setExpectedNotes(midiNotes: readonly number[]): void;
  /** Takes mono samples in -1..1, in chunks of any length. */
  processSamples(samples: Float32Array): void;
}

/** Returns a streaming detector of piano notes. docs/microphone.md explains how it works. */
export function createNoteDetector({
  sampleRate,
  onNoteOn,
  tuningOffsetCents = 0,
  onPitch,
}: NoteDetectorOptions): NoteDetector {
  const history = createReportHistory();
  const tuningTracker = createTuningTracker(
    tuningOffsetCents / CENTS_PER_SEMITONE,
  );
  let consumedSampleCount = 0;
  let lastPitchTimeMs = -Infinity;

  function reportNote(analysis: OnsetAnalysis, candidate: Candidate): void {
    const {midi} = candidate;
    tuningTracker.addNote(candidate, history.listExpectedNotes(analysis));
    history.addReport(analysis, midi);
    onNoteOn({
      midi,
      velocity: estimateVelocity(analysis),
      latencyMs:
        (1000 * consumedSampleCount) / sampleRate - analysis.onset.timeMs,
    });
  }

  function reportExpectedNotes(analysis: OnsetAnalysis): void {
    const expectedNotes = history.listExpectedNotes(analysis);
    for (const midi of expectedNotes) {
      if (!history.canReport(analysis, midi)) {
        continue;
      }
      const tuning = tuningTracker.getTuning();
      const candidate = fitExpectedCandidate(analysis, midi, tuning);
      if (candidate && isNoteStruck(analysis, candidate, expectedNotes)) {
        reportNote(analysis, candidate);
      }
    }
  }

  function reportUnexpectedNotes(analysis: OnsetAnalysis): void {
    const expectedNotes = history.listExpectedNotes(analysis);
    const {offset} = tuningTracker.getTuning();
    for (const candidate of listUnexpectedCandidates(
      analysis,
      expectedNotes,
      offset,
    )) {
      if (
        history.canReport(analysis, candidate.midi) &&
        isNoteStruck(analysis, candidate, expectedNotes)
      ) {
        reportNote(analysis, candidate);
      }
    }
  }

  function reportPitch(analysis: OnsetAnalysis): void {
    const frequencyHz = findSingleNoteHz(analysis);
    if (frequencyHz !== undefined) {
      lastPitchTimeMs = analysis.endTimeMs;
      onPitch?.(frequencyHz);
    }
  }

  function processSnapshot(snapshot: OnsetSnapshot): void {
    const {stageIndex, onset} = snapshot;
    const isPitchDue =
      onPitch !== undefined &&
      stageIndex === PITCH_STAGE_INDEX &&
      onset.timeMs >= lastPitchTimeMs;
    if (!isPitchDue && !history.isOpen(snapshot)) {
      return;
    }
    const analysis = analyzeOnset(snapshot);
    if (isPitchDue) {
      reportPitch(analysis);
    }
    reportExpectedNotes(analysis);
    if (
      stageIndex === UNEXPECTED_NOTE_STAGE_INDEX &&
      history.isOpen(analysis)
    ) {
      reportUnexpectedNotes(analysis);
    }
  }

  const trackOnsets = createOnsetTracker(sampleRate, processSnapshot);
  return {
    setExpectedNotes: history.setExpectedNotes,
    processSamples(samples) {
      consumedSampleCount += samples.length;
      trackOnsets(samples);
    },
  };
}
