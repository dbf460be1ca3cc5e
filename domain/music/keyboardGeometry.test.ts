import {
  findKeyAt,
  getUncoveredSpan,
  listKeyRectangles,
} from './keyboardGeometry';

// C4 to G4, with white keys of 100 by 200 points.
const KEYS = listKeyRectangles({lowestMidi: 60, highestMidi: 67}, 500, 200);

it('divides the width between the white keys', () => {
  expect(KEYS.filter(key => !key.isBlack).map(key => key.left)).toEqual([
    0, 100, 200, 300, 400,
  ]);
});

it('centres each black key between two white keys', () => {
  const blackKeys = KEYS.filter(key => key.isBlack);
  expect(blackKeys.map(key => Math.round(key.left + key.width / 2))).toEqual([
    100, 200, 400,
  ]);
});

it.each([
  ['the black key over two white keys', 90, 50, 61],
  ['the white key below a black key', 90, 150, 60],
  ['the white key between two black keys', 150, 50, 62],
  ['the last key at the far corner', 500, 200, 67],
  ['no key beside the keyboard', -1, 50, undefined],
  ['no key below the keyboard', 50, 201, undefined],
])('finds %s', (_, x, y, expectedMidi) => {
  expect(findKeyAt(KEYS, x, y)?.midi).toBe(expectedMidi);
});

it.each([
  [60, 0, 71],
  [62, 129, 42],
  [64, 229, 71],
])('measures the uncovered top of key %i', (midi, left, width) => {
  const span = getUncoveredSpan(KEYS, KEYS[midi - 60]);
  expect(span).toEqual({
    left: expect.closeTo(left),
    width: expect.closeTo(width),
  });
});
