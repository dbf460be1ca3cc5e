import {encodeWav} from './encodeWav';

it('writes the sample rate and clipped 16-bit samples', () => {
  const wav = encodeWav({
    samples: Float32Array.of(0, 1, -2),
    sampleRate: 48000,
  });
  expect(wav.toString('ascii', 0, 4)).toBe('RIFF');
  expect(wav.readUInt32LE(24)).toBe(48000);
  expect(wav.readUInt32LE(40)).toBe(6);
  expect([44, 46, 48].map(offset => wav.readInt16LE(offset))).toEqual([
    0, 32767, -32767,
  ]);
});
