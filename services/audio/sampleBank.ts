import type {AudioBuffer} from 'react-native-audio-api';
import {getAssetId} from '../../assets/audio/samples';
import {
  getPianoSampleId,
  PERCUSSION_SAMPLE_IDS,
  SAMPLED_KEYS,
} from './sampleIds';

const ATTACK_AMPLITUDE = 0.005;
const PRE_ATTACK_SECONDS = 0.001;

interface Sample {
  readonly buffer: AudioBuffer;
  /** Some MP3 decoders keep the encoder's delay, which would make every key 25 ms or more late. */
  readonly attackSeconds: number;
}

/** Samples by id. */
export type SampleBank = ReadonlyMap<string, Sample>;

function findAttackSeconds(buffer: AudioBuffer): number {
  const attackIndex = buffer
    .getChannelData(0)
    .findIndex(sample => Math.abs(sample) >= ATTACK_AMPLITUDE);
  return Math.max(0, attackIndex / buffer.sampleRate - PRE_ATTACK_SECONDS);
}

export async function loadSampleBank(
  decodeAsset: (assetId: number) => Promise<AudioBuffer>,
): Promise<SampleBank> {
  async function loadSample(sampleId: string): Promise<[string, Sample]> {
    const assetId = getAssetId(sampleId);
    if (assetId === undefined) {
      throw new Error(`Sample "${sampleId}" is not bundled`);
    }
    const buffer = await decodeAsset(assetId);
    return [sampleId, {buffer, attackSeconds: findAttackSeconds(buffer)}];
  }

  const sampleIds = [
    ...SAMPLED_KEYS.map(getPianoSampleId),
    ...Object.values(PERCUSSION_SAMPLE_IDS),
  ];
  return new Map(await Promise.all(sampleIds.map(loadSample)));
}
