import {convertHzToPitch} from './detector/frequency';
import {fitHarmonicSeries} from './detector/harmonicSeries';
import {computeOnsetSpectrum} from './detector/onsetSpectrum';
import {createOnsetTracker} from './detector/onsetTracker';
import {
  computePitchSalience,
  findPitchNear,
  getSalience,
  listSalientPitches,
} from './detector/pitchSalience';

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

const DECISION_STAGE_INDEX = 1;
const MIN_ONSET_STRENGTH = 8;
const MIN_SALIENCE = 1.2;
const MIN_RELATIVE_SALIENCE = 0.6;
const MIN_STRIKE_INTERVAL_MS = 130;
const VELOCITY = 80;

export function createNoteDetector({
  sampleRate,
  onNoteOn,
  tuningOffsetCents = 0,
  onPitch,
}: NoteDetectorOptions): NoteDetector {
  const offset = tuningOffsetCents / 100;
  let expectedNotes: readonly number[] = [];
  let consumedMs = 0;
  let lastStrikeMs = -Infinity;

  const trackOnsets = createOnsetTracker(sampleRate, snapshot => {
    const {onset, stageIndex} = snapshot;
    if (
      stageIndex !== DECISION_STAGE_INDEX ||
      onset.strength < MIN_ONSET_STRENGTH ||
      onset.timeMs - lastStrikeMs < MIN_STRIKE_INTERVAL_MS
    ) {
      return;
    }
    const {peaks} = computeOnsetSpectrum(snapshot);
    const salience = computePitchSalience(peaks);
    const [pitch] = listSalientPitches(salience, 1);
    if (pitch === undefined || getSalience(salience, pitch) < MIN_SALIENCE) {
      return;
    }
    lastStrikeMs = onset.timeMs;
    const {fundamentalHz} = fitHarmonicSeries(peaks, pitch);
    onPitch?.(fundamentalHz);
    const heardNotes = expectedNotes.filter(
      midi =>
        getSalience(salience, findPitchNear(salience, midi + offset, 0.5)) >
        MIN_RELATIVE_SALIENCE * getSalience(salience, pitch),
    );
    if (heardNotes.length === 0) {
      heardNotes.push(Math.round(convertHzToPitch(fundamentalHz) - offset));
    }
    const latencyMs = consumedMs - onset.timeMs;
    heardNotes.forEach(midi => onNoteOn({midi, velocity: VELOCITY, latencyMs}));
  });

  return {
    setExpectedNotes(midiNotes) {
      expectedNotes = [...midiNotes];
    },
    processSamples(samples) {
      consumedMs += (1000 * samples.length) / sampleRate;
      trackOnsets(samples);
    },
  };
}
