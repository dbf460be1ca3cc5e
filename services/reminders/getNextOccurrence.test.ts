import {getNextOccurrence} from './getNextOccurrence';

const WEDNESDAY_NOON = new Date(2026, 11, 30, 12, 0);

it.each([
  ['later on the same day', 3, '17:30', new Date(2026, 11, 30, 17, 30)],
  [
    'a week later when the time has passed',
    3,
    '08:05',
    new Date(2027, 0, 6, 8, 5),
  ],
  ['a week later at exactly the time', 3, '12:00', new Date(2027, 0, 6, 12, 0)],
  ['Sunday for weekday 7', 7, '00:00', new Date(2027, 0, 3, 0, 0)],
  [
    'the next week for an earlier weekday',
    1,
    '23:59',
    new Date(2027, 0, 4, 23, 59),
  ],
])('returns %s', (_description, isoWeekday, time, expectedDate) => {
  expect(getNextOccurrence(WEDNESDAY_NOON, isoWeekday, time)).toEqual(
    expectedDate,
  );
});
