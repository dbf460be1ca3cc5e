import {calculateMedian, calculateSum, clamp} from './statistics';

it.each([
  [[], 0],
  [[4, -1, 2.5], 5.5],
])('sums %j to %d', (values, expectedSum) => {
  expect(calculateSum(values)).toBe(expectedSum);
});

it.each([
  [[], 0],
  [[7], 7],
  [[100, 9, 20], 20],
  [[10, -4, 2, 30], 6],
])('finds the median of %j at %d', (values, expectedMedian) => {
  expect(calculateMedian(values)).toBe(expectedMedian);
});

it('leaves the values of a median in their order', () => {
  const values = [3, 1, 2];
  calculateMedian(values);
  expect(values).toEqual([3, 1, 2]);
});

it.each([
  [-1, 0],
  [3, 3],
  [9, 5],
])('clamps %d to %d in the range 0 to 5', (value, expectedValue) => {
  expect(clamp(value, 0, 5)).toBe(expectedValue);
});
