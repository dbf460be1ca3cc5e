/** @jest-environment ./test/timeZoneEnvironment.js */
import {parseISO} from 'date-fns/parseISO';
import {createPassedLessons} from '../../test/createPassedLessons';
import {IRREGULAR_WEEKS} from '../../test/timeZones';
import {getLocalDate} from '../calendar';
import {EMPTY_PRACTICE_WEEK} from '../practice/practiceWeek';
import {UNPLAYED_PROGRESS} from '../progress/pieceProgress';
import {summarizeWeek} from './weekSummary';

const MONDAY = '2026-12-28';
const TUESDAY = '2026-12-29';

function summarizeSessions(
  secondsByDate: [string, number][],
  {weekStart = MONDAY, lessons = {}} = {},
) {
  const sessions = secondsByDate.map(([date, seconds], index) => ({
    id: String(index),
    date,
    activeMs: seconds * 1000,
  }));
  return summarizeWeek({
    weekStart,
    week: {...EMPTY_PRACTICE_WEEK, sessions},
    lessons,
    dailyGoalMinutes: 10,
  });
}

it('sums the seconds of a day before rounding', () => {
  const {days} = summarizeSessions([
    [MONDAY, 100],
    [MONDAY, 80],
  ]);
  expect(days.map(day => day.minutes)).toEqual([3, 0, 0, 0, 0, 0, 0]);
});

it('sums the seconds of the week before rounding', () => {
  const {minutes} = summarizeSessions([
    [MONDAY, 90],
    [TUESDAY, 90],
  ]);
  expect(minutes).toBe(3);
});

it('counts a goal day from exactly the goal, not a second earlier', () => {
  const {days, goalDayCount} = summarizeSessions([
    [MONDAY, 599],
    [TUESDAY, 600],
  ]);
  expect(days.slice(0, 2)).toEqual([
    {date: MONDAY, minutes: 9, isGoalReached: false},
    {date: TUESDAY, minutes: 10, isGoalReached: true},
  ]);
  expect(goalDayCount).toBe(1);
});

it('counts first passes from Monday to Sunday across a new year', () => {
  const lessons = {
    ...createPassedLessons(['2026-12-27', MONDAY, '2027-01-03', '2027-01-04']),
    5: UNPLAYED_PROGRESS,
  };
  expect(summarizeSessions([], {lessons}).passedLessonCount).toBe(2);
});

it.each(IRREGULAR_WEEKS)(
  'keeps all $hourCount hours of the week of $weekStart in $timeZone',
  ({timeZone, weekStart, hourCount}) => {
    setTimeZone(timeZone);
    const sessionSeconds = 30 * 60;
    const startMs = parseISO(weekStart).getTime();
    const sessions = Array.from(
      {length: hourCount * 2},
      (_, index): [string, number] => [
        getLocalDate(new Date(startMs + index * sessionSeconds * 1000)),
        sessionSeconds,
      ],
    );

    const {days} = summarizeSessions(sessions, {weekStart});

    const sundayHourCount = hourCount - 6 * 24;
    expect(days.map(day => day.minutes / 60)).toEqual([
      ...Array(6).fill(24),
      sundayHourCount,
    ]);
  },
);
