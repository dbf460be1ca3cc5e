import {calculateAccuracyPercent, calculateStars} from './scoring';

it.each([
  [19, 1, 3],
  [189, 10, 2],
  [8, 2, 2],
  [159, 40, 1],
  [6, 4, 1],
  [119, 80, 0],
  [5, 5, 0],
  [0, 0, 0],
])(
  'gives %i hits and %i misses %i stars',
  (hitCount, missCount, expectedStars) => {
    expect(calculateStars({hitCount, missCount})).toBe(expectedStars);
  },
);

it('rounds the accuracy down', () => {
  expect(calculateAccuracyPercent({hitCount: 2, missCount: 1})).toBe(66);
});
