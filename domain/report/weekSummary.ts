import {addLocalDays, DAYS_PER_WEEK, type LocalDate} from '../calendar';
import {
  getActiveSeconds,
  getWholeMinutes,
  isGoalReached,
  type PracticeWeek,
} from '../practice/practiceWeek';
import type {ProgressById} from '../progress/pieceProgress';
import {calculateSum} from '../statistics';

export interface DaySummary {
  readonly date: LocalDate;
  readonly minutes: number;
  readonly isGoalReached: boolean;
}

export interface WeekSummary {
  /** Monday to Sunday. */
  readonly days: readonly DaySummary[];
  readonly activeSeconds: number;
  /** Rounded once, from `activeSeconds`, so it can exceed the sum of the days' minutes. */
  readonly minutes: number;
  /** First passes only. */
  readonly passedLessonCount: number;
  readonly goalDayCount: number;
}

interface WeekRecords {
  /** A Monday. */
  readonly weekStart: LocalDate;
  readonly week: PracticeWeek;
  readonly lessons: ProgressById;
  readonly dailyGoalMinutes: number;
}

export function summarizeWeek({
  weekStart,
  week,
  lessons,
  dailyGoalMinutes,
}: WeekRecords): WeekSummary {
  const dates = Array.from({length: DAYS_PER_WEEK}, (_, dayIndex) =>
    addLocalDays(weekStart, dayIndex),
  );
  const days = dates.map(date => {
    const daySeconds = getActiveSeconds(week, date);
    return {
      date,
      minutes: getWholeMinutes(daySeconds),
      isGoalReached: isGoalReached(daySeconds, dailyGoalMinutes),
    };
  });
  const activeSeconds = calculateSum(
    dates.map(date => getActiveSeconds(week, date)),
  );
  const passedLessons = Object.values(lessons).filter(
    ({firstPassedOn}) =>
      firstPassedOn !== null && dates.includes(firstPassedOn),
  );
  return {
    days,
    activeSeconds,
    minutes: getWholeMinutes(activeSeconds),
    passedLessonCount: passedLessons.length,
    goalDayCount: days.filter(day => day.isGoalReached).length,
  };
}
