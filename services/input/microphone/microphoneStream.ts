import type {Clock} from '../../clock/Clock';
import {createTimestampMapper} from '../timestampMapper';
import {createLevelMeter} from './levelMeter';
import {createNoteDetector} from './noteDetector';

export interface DetectedNote {
  readonly midi: number;
  readonly velocity: number;
  /** On the `Clock`'s monotonic time line. */
  readonly onsetMs: number;
}

interface MicrophoneStreamOptions {
  readonly clock: Clock;
  readonly sampleRate: number;
  readonly tuningOffsetCents: number;
  onNote(note: DetectedNote): void;
  onPitch(frequencyHz: number): void;
  onLevel(level: number): void;
}

export interface MicrophoneStream {
  readonly sampleRate: number;
  readonly tuningOffsetCents: number;
  setExpectedNotes(midiNotes: readonly number[]): void;
  processSamples(samples: Float32Array): void;
}

/** Analyses one gapless run of samples at one rate and tuning. */
export function createMicrophoneStream({
  clock,
  sampleRate,
  tuningOffsetCents,
  onNote,
  onPitch,
  onLevel,
}: MicrophoneStreamOptions): MicrophoneStream {
  const mapTimestamp = createTimestampMapper(clock);
  const measureLevel = createLevelMeter(sampleRate, onLevel);
  let sampleCount = 0;
  let chunkEndMs = 0;
  const detector = createNoteDetector({
    sampleRate,
    tuningOffsetCents,
    onPitch,
    onNoteOn: ({midi, velocity, latencyMs}) =>
      onNote({midi, velocity, onsetMs: chunkEndMs - latencyMs}),
  });
  return {
    sampleRate,
    tuningOffsetCents,
    setExpectedNotes: midiNotes => detector.setExpectedNotes([...midiNotes]),
    processSamples(samples) {
      // Counting samples dates a chunk correctly even when it waited for a busy JS thread.
      sampleCount += samples.length;
      chunkEndMs = mapTimestamp((sampleCount * 1000) / sampleRate);
      measureLevel(samples);
      detector.processSamples(samples);
    },
  };
}
