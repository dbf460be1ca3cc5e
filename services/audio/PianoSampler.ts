import type {Unsubscribe} from '../subscription';
import type {Playback} from './AudioPlayer';

export interface ScheduledNote {
  readonly midi: number;
  /** From the start of the sequence. */
  readonly startMs: number;
  readonly durationMs: number;
  /** 1 to 127. */
  readonly velocity?: number;
}

export interface ScheduledPercussion {
  readonly percussion: 'drum' | 'tick' | 'accentTick';
  readonly startMs: number;
}

export type ScheduledSound = ScheduledNote | ScheduledPercussion;

interface SequencePlayback extends Playback {
  /** When `startMs` 0 sounds, on the `Clock`'s monotonic time line. */
  readonly originMs: number;
}

/** A sound that the app makes, which the microphone must not take for a press. */
export interface OwnSound {
  /** Null for percussion. */
  readonly midi: number | null;
  /** On the `Clock`'s monotonic time line. */
  readonly onsetMs: number;
}

/** Low-latency, polyphonic playback of piano samples. */
export interface PianoSampler {
  /** Decodes the samples. Calls before it resolves are silent. */
  load(): Promise<void>;
  startNote(midi: number, velocity: number): void;
  stopNote(midi: number): void;
  /** Sounds at once, without a sequence's lead time. */
  playDrum(): void;
  /** Schedules all `sounds` on the audio clock, so their rhythm is exact. */
  playSequence(sounds: readonly ScheduledSound[]): SequencePlayback;
  /** Reports each sound no later than its onset. Sounds of a stopped sequence that never played are not reported. */
  subscribe(listener: (sound: OwnSound) => void): Unsubscribe;
}
