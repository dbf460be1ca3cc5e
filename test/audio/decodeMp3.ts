import {readFileSync} from 'node:fs';
import {newDecoder} from 'js-mp3';
import type {Recording} from './signal';

/** Decodes the left channel of the first `maxByteCount` bytes of an MP3 file. */
export function decodeMp3(filePath: string, maxByteCount?: number): Recording {
  const bytes = new Uint8Array(
    readFileSync(filePath).subarray(0, maxByteCount),
  );
  const decoder = newDecoder(bytes.buffer);
  if (!decoder) {
    throw new Error(`${filePath} has no MP3 frame`);
  }
  const stereo = new Int16Array(decoder.decode());
  const samples = new Float32Array(stereo.length / 2).map(
    (_, index) => (stereo[2 * index] ?? 0) / 2 ** 15,
  );
  return {samples, sampleRate: decoder.sampleRate};
}
