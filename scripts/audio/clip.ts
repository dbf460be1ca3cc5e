import {createHash} from 'node:crypto';

/** Every renderer produces mono PCM at this rate; the encoder resamples it. */
export const SAMPLE_RATE = 44_100;

export interface Encoding {
  readonly sampleRate: number;
  /** Average bit rate. */
  readonly kilobitsPerSecond: number;
  /** Integrated loudness (EBU R 128). */
  readonly loudnessLufs: number;
  /** Measures the loudness over this much of the start only. */
  readonly measuredSeconds?: number;
}

export interface Clip {
  readonly id: string;
  /** What the listener must hear: the notes or the text. A change invalidates a studio recording too. */
  readonly source: unknown;
  /** How the script produces the sound. A change re-renders only files that the script wrote. */
  readonly recipe: unknown;
  readonly encoding: Encoding;
  renderSamples(): Promise<Float32Array>;
}

/** The level of demos, effects and speech. Piano peaks then stay near full scale with little limiting. */
export const CLIP_LOUDNESS_LUFS = -18;

const HASH_LENGTH = 12;

export function hashContent(content: string | Buffer): string {
  return createHash('sha256')
    .update(content)
    .digest('hex')
    .slice(0, HASH_LENGTH);
}

export function hashSource(clip: Clip): string {
  return hashContent(JSON.stringify(clip.source));
}

export function hashRecipe(clip: Clip): string {
  return hashContent(JSON.stringify([clip.recipe, clip.encoding]));
}

export function convertToSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}
