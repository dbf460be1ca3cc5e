import type {Piece} from '../../domain/music/piece';
import {
  applyNoteOn,
  createPlaySession,
  getExpectedNotes,
  type PlaySession,
} from '../../domain/play/playSession';
import {
  createNoteDetector,
  type DetectedNote,
  type NoteDetector,
} from '../../services/input/microphone/noteDetector';
import type {Recording} from './signal';

export interface DetectionOptions {
  readonly expectedNotes?: readonly number[];
  readonly tuningOffsetCents?: number;
  readonly chunkLength?: number;
}

export interface Detections {
  /** `onsetMs` is the time in the recording that `latencyMs` points to. */
  readonly notes: readonly (DetectedNote & {onsetMs: number})[];
  readonly pitchesHz: readonly number[];
}

function runDetector(
  {samples, sampleRate}: Recording,
  {expectedNotes = [], tuningOffsetCents, chunkLength = 512}: DetectionOptions,
  onNoteOn?: (note: DetectedNote, detector: NoteDetector) => void,
): Detections {
  const notes: Detections['notes'][number][] = [];
  const pitchesHz: number[] = [];
  let endIndex = 0;
  const detector = createNoteDetector({
    sampleRate,
    tuningOffsetCents,
    onPitch: frequencyHz => pitchesHz.push(frequencyHz),
    onNoteOn: note => {
      notes.push({
        ...note,
        onsetMs: (1000 * endIndex) / sampleRate - note.latencyMs,
      });
      onNoteOn?.(note, detector);
    },
  });
  detector.setExpectedNotes(expectedNotes);
  for (let start = 0; start < samples.length; start += chunkLength) {
    endIndex = Math.min(samples.length, start + chunkLength);
    detector.processSamples(samples.subarray(start, endIndex));
  }
  return {notes, pitchesHz};
}

/** Runs the detector over a recording, with expected notes that never change. */
export function detectNotes(
  recording: Recording,
  options: DetectionOptions = {},
): Detections {
  return runDetector(recording, options);
}

/** Plays `piece` from a recording in closed loop: each note updates the session, which sets the expected notes. */
export function playFromRecording(
  piece: Piece,
  recording: Recording,
  tuningOffsetCents?: number,
): PlaySession {
  let session = createPlaySession(piece);
  const expectedNotes = getExpectedNotes(session);
  runDetector(
    recording,
    {expectedNotes, tuningOffsetCents},
    (note, detector) => {
      session = applyNoteOn(session, {...note, source: 'mic', timestampMs: 0});
      detector.setExpectedNotes(getExpectedNotes(session));
    },
  );
  return session;
}
