import {
  addMissCounts,
  addPracticeTime,
  EMPTY_PRACTICE_WEEK,
  getActiveSeconds,
  isGoalReached,
} from './practiceWeek';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

function buildWeek(entries) {
  return entries.reduce(
    (week, [sessionId, date, durationMs]) =>
      addPracticeTime(week, sessionId, {date, durationMs}),
    EMPTY_PRACTICE_WEEK,
  );
}

it('keeps one row for a session on one day', () => {
  const week = buildWeek([
    ['a', MONDAY, 5000],
    ['a', MONDAY, 2500],
  ]);
  expect(week.sessions).toEqual([{id: 'a', date: MONDAY, activeMs: 7500}]);
});

it('sums the sessions of a day before it rounds down', () => {
  const week = buildWeek([
    ['a', MONDAY, 1600],
    ['b', MONDAY, 1600],
    ['b', TUESDAY, 9000],
  ]);
  expect(getActiveSeconds(week, MONDAY)).toBe(3);
});

it('adds miss counts by key', () => {
  const week = addMissCounts(addMissCounts(EMPTY_PRACTICE_WEEK, {60: 1}), {
    60: 2,
    62: 1,
  });
  expect(week.missCountByKey).toEqual({60: 3, 62: 1});
});

it('reaches a 5-minute goal at exactly 300 s', () => {
  expect([299, 300].map(seconds => isGoalReached(seconds, 5))).toEqual([
    false,
    true,
  ]);
});
