import {decodePcm} from './decodePcm';

it('decodes every Int16 value', () => {
  const values = Int16Array.from(
    {length: 65536},
    (_value, index) => index - 32768,
  );
  const samples = decodePcm(Buffer.from(values.buffer).toString('base64'));
  expect(samples).toHaveLength(values.length);
  expect(
    samples.findIndex((sample, index) => sample * 32768 !== values[index]),
  ).toBe(-1);
});

it('drops an incomplete last sample', () => {
  expect([
    ...decodePcm(Buffer.from([0x00, 0x40, 0x7f]).toString('base64')),
  ]).toEqual([0.5]);
});
