import {getBeatDurationMs, type Piece} from '../../domain/music/piece';
import {CENTS_PER_SEMITONE} from '../../domain/music/frequency';
import type {Instrument} from './instrument';
import {playSampledPiano} from './sampledPiano';
import {measureRms, mixInto} from './signal';

const DEFAULT_VELOCITY = 80;
/** RMS of a note's first 100 ms at the default velocity. */
const NOTE_RMS = 0.06;
const VELOCITY_EXPONENT = 1.5;
const LEAD_IN_SECONDS = 0.5;
const TAIL_SECONDS = 0.5;
/** Share of a note's written length for which its key is down. */
const ARTICULATION = 0.9;

export interface TimedNote {
  readonly midi: number;
  readonly onsetSeconds: number;
  /** Until the damper falls. */
  readonly durationSeconds: number;
  readonly velocity?: number;
}

export interface RenderOptions {
  readonly sampleRate: number;
  /** Defaults to the app's sampled piano. */
  readonly instrument?: Instrument;
  readonly detuneCents?: number;
  /** Time in which a damped string fades by 60 dB. */
  readonly releaseSeconds?: number;
}

function applyRelease(samples: Float32Array, releaseLength: number): void {
  const decay = 0.001 ** (1 / releaseLength);
  const startIndex = Math.max(0, samples.length - Math.round(releaseLength));
  let gain = 1;
  for (let index = startIndex; index < samples.length; index++) {
    gain *= decay;
    samples[index] = (samples[index] ?? 0) * gain;
  }
}

/** Returns mono samples that end shortly after the last note. */
export function renderNotes(
  notes: readonly TimedNote[],
  {
    sampleRate,
    instrument = playSampledPiano,
    detuneCents = 0,
    releaseSeconds = 0.25,
  }: RenderOptions,
): Float32Array {
  const endSeconds = Math.max(
    0,
    ...notes.map(note => note.onsetSeconds + note.durationSeconds),
  );
  const output = new Float32Array(
    Math.ceil((endSeconds + TAIL_SECONDS) * sampleRate),
  );
  for (const note of notes) {
    const {velocity = DEFAULT_VELOCITY} = note;
    const pitch = note.midi + detuneCents / CENTS_PER_SEMITONE;
    const durationSeconds = note.durationSeconds + releaseSeconds;
    const samples = instrument({pitch, velocity, durationSeconds}, sampleRate);
    const gain =
      (NOTE_RMS * (velocity / DEFAULT_VELOCITY) ** VELOCITY_EXPONENT) /
      measureRms(samples.subarray(0, 0.1 * sampleRate));
    applyRelease(samples, releaseSeconds * sampleRate);
    mixInto(output, samples, note.onsetSeconds * sampleRate, gain);
  }
  return output;
}

/** Returns a faultless performance of `piece` at its tempo, after half a second of silence. */
export function renderPiece(
  piece: Piece,
  options: RenderOptions,
): Float32Array {
  const beatSeconds = getBeatDurationMs(piece.tempoBpm) / 1000;
  const notes = piece.notes.map(({midi, startBeat, durationBeats}) => ({
    midi,
    onsetSeconds: LEAD_IN_SECONDS + startBeat * beatSeconds,
    durationSeconds: ARTICULATION * durationBeats * beatSeconds,
  }));
  return renderNotes(notes, options);
}
