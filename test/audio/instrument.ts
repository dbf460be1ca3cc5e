import {SEMITONES_PER_OCTAVE} from '../../domain/music/pitch';
import {resampleRecording, type Recording} from './signal';

export interface Strike {
  /** A fractional MIDI number. */
  readonly pitch: number;
  readonly velocity: number;
  readonly durationSeconds: number;
}

/** Renders an undamped note from its onset, for up to `durationSeconds`. Velocity sets the timbre, not the level. */
export type Instrument = (strike: Strike, sampleRate: number) => Float32Array;

export interface NoteRecording extends Recording {
  readonly pitch: number;
}

/** Transposes `recording` to the strike's pitch. */
export function playRecording(
  recording: NoteRecording,
  {pitch, durationSeconds}: Strike,
  sampleRate: number,
): Float32Array {
  const speed = 2 ** ((pitch - recording.pitch) / SEMITONES_PER_OCTAVE);
  const length = durationSeconds * speed * recording.sampleRate;
  const samples = recording.samples.subarray(0, length);
  return resampleRecording({...recording, samples}, sampleRate, speed);
}
