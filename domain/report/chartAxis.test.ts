import fc from 'fast-check';
import {calculateAxisMaximum} from './chartAxis';

it('ends the axis at a round number', () => {
  expect(calculateAxisMaximum([12, 6, 17], 10)).toBe(20);
});

it('ends the axis above the goal and every bar', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(25 * 60), {maxLength: 7}),
      fc.integer({min: 5, max: 60}),
      (dayMinutes, goalMinutes) => {
        expect(calculateAxisMaximum(dayMinutes, goalMinutes)).toBeGreaterThan(
          Math.max(goalMinutes, ...dayMinutes),
        );
      },
    ),
    {seed: 1},
  );
});
