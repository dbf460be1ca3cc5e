import {clamp} from '../../domain/statistics';
import type {Recording} from './signal';

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 2 ** 15 - 1;

/** Returns a 16-bit mono WAV file, as Chromium's `--use-file-for-fake-audio-capture` takes. */
export function encodeWav({samples, sampleRate}: Recording): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Length of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(sampleRate, 24);
  wav.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) => {
    const clipped = clamp(sample, -1, 1);
    wav.writeInt16LE(
      Math.round(clipped * MAX_SAMPLE_VALUE),
      HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE,
    );
  });
  return wav;
}
