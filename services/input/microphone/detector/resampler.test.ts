import {measureRms} from '../../../../test/audio/signal';
import {createResampler} from './resampler';

const OUTPUT_RATE_HZ = 10000;

function renderSine(frequencyHz, sampleRate) {
  return Float32Array.from({length: sampleRate / 10}, (_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  );
}

it.each([8000, 16000, 44100, 96000])(
  'keeps the level and phase of a tone at %i Hz input',
  rateHz => {
    const output = createResampler(
      rateHz,
      OUTPUT_RATE_HZ,
    )(renderSine(1000, rateHz));
    const expected = renderSine(1000, OUTPUT_RATE_HZ);
    const errors = output.map((sample, index) => sample - expected[index]);
    expect(measureRms(errors)).toBeLessThan(0.01);
  },
);

it('removes a tone that would alias', () => {
  const output = createResampler(
    48000,
    OUTPUT_RATE_HZ,
  )(renderSine(8000, 48000));
  expect(measureRms(output)).toBeLessThan(0.01);
});

it('gives the same output for any chunk lengths', () => {
  const input = renderSine(440, 44100);
  const resample = createResampler(44100, OUTPUT_RATE_HZ);
  const chunks = [
    input.subarray(0, 1),
    input.subarray(1, 1),
    input.subarray(1, 700),
    input.subarray(700),
  ];
  expect(chunks.flatMap(chunk => [...resample(chunk)])).toEqual([
    ...createResampler(44100, OUTPUT_RATE_HZ)(input),
  ]);
});
