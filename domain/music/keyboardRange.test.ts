import fc from 'fast-check';
import {countWhiteKeys, getKeyboardRange} from './keyboardRange';
import {isBlackKey} from './pitch';

function getRange(midis, minimumCount) {
  return getKeyboardRange(
    midis.map(midi => ({midi})),
    minimumCount,
  );
}

it('starts on the C below the notes where the spare keys reach it', () => {
  expect(getRange([64, 67], 10)).toEqual({lowestMidi: 60, highestMidi: 76});
});

it('pads evenly where C is out of reach', () => {
  expect(getRange([69, 76], 9)).toEqual({lowestMidi: 65, highestMidi: 79});
});

it('adds the outer white neighbour of a black key at either end', () => {
  expect(getRange([66, 70], 1)).toEqual({lowestMidi: 65, highestMidi: 71});
});

it('pads to at most 16 white keys', () => {
  expect(countWhiteKeys(getRange([60], 30))).toBe(16);
});

it('exceeds 16 white keys where the notes need more', () => {
  expect(getRange([48, 84], 10)).toEqual({lowestMidi: 48, highestMidi: 84});
});

it('starts on middle C without notes', () => {
  expect(getRange([], 8)).toEqual({lowestMidi: 60, highestMidi: 72});
});

it('covers any notes with white keys at both ends', () => {
  const midisArbitrary = fc.array(fc.integer({min: 36, max: 96}), {
    minLength: 1,
  });
  const property = fc.property(
    midisArbitrary,
    fc.integer({min: 1, max: 16}),
    (midis, minimumCount) => {
      const range = getRange(midis, minimumCount);
      expect(range.lowestMidi).toBeLessThanOrEqual(Math.min(...midis));
      expect(range.highestMidi).toBeGreaterThanOrEqual(Math.max(...midis));
      expect(
        isBlackKey(range.lowestMidi) || isBlackKey(range.highestMidi),
      ).toBe(false);
      expect(countWhiteKeys(range)).toBeGreaterThanOrEqual(minimumCount);
    },
  );
  fc.assert(property, {seed: 1});
});
