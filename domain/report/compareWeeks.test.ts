import {compareWeeks} from './compareWeeks';

it('makes no comparison in the first week', () => {
  expect(compareWeeks(12, null, true).kind).toBe('firstWeek');
});

it('reports two empty weeks as the same', () => {
  expect(compareWeeks(0, 0, false).kind).toBe('same');
});

it('reports a rise before the week is over', () => {
  expect(compareWeeks(74, 58, false)).toEqual({kind: 'up', amount: 16});
});

it('reports a fall once the week is over', () => {
  expect(compareWeeks(10, 58, true)).toEqual({kind: 'down', amount: 48});
});

it('gives the previous value in place of a fall while the week is running', () => {
  expect(compareWeeks(10, 58, false)).toEqual({kind: 'pending', amount: 58});
});
