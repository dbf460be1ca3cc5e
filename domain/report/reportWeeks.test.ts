import {createPassedLessons} from '../../test/createPassedLessons';
import {clampDate, getFirstWeekStart} from './reportWeeks';

const PROFILE = {createdAt: new Date(2027, 0, 3, 23, 59).getTime()};

it('starts the reports in the week that the profile was created', () => {
  expect(getFirstWeekStart(PROFILE, {}, '2027-02-01')).toBe('2026-12-28');
});

it('starts in the current week when the clock is earlier than the profile', () => {
  expect(getFirstWeekStart(PROFILE, {}, '2026-12-02')).toBe('2026-11-30');
});

it('includes a week whose lesson is dated before the profile', () => {
  const lessons = createPassedLessons(['2026-12-15']);
  expect(getFirstWeekStart(PROFILE, lessons, '2027-02-01')).toBe('2026-12-14');
});

it.each([
  ['2026-12-21', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
  ['2027-01-18', '2027-01-11'],
])('clamps %s to %s', (date, expectedDate) => {
  expect(clampDate(date, '2026-12-28', '2027-01-11')).toBe(expectedDate);
});
