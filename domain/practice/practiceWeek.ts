import type {LocalDate} from '../calendar';
import type {CountByNumber} from '../play/playSession';
import {calculateSum} from '../statistics';
import type {DailyDuration} from './practiceTimer';

interface PracticeSession {
  /** One id for each time that the child picks their profile. */
  readonly id: string;
  readonly date: LocalDate;
  readonly activeMs: number;
}

/** One child's practice from Monday to Sunday. */
export interface PracticeWeek {
  readonly sessions: readonly PracticeSession[];
  /** The days whose goal celebration has played. */
  readonly celebratedDates: readonly LocalDate[];
  readonly missCountByKey: CountByNumber;
}

export const EMPTY_PRACTICE_WEEK: PracticeWeek = {
  sessions: [],
  celebratedDates: [],
  missCountByKey: {},
};

export function addPracticeTime(
  week: PracticeWeek,
  sessionId: string,
  {date, durationMs}: DailyDuration,
): PracticeWeek {
  const existing = week.sessions.find(
    session => session.id === sessionId && session.date === date,
  );
  const activeMs = (existing?.activeMs ?? 0) + Math.round(durationMs);
  const otherSessions = week.sessions.filter(session => session !== existing);
  return {
    ...week,
    sessions: [...otherSessions, {id: sessionId, date, activeMs}],
  };
}

export function addMissCounts(
  week: PracticeWeek,
  missCountByKey: CountByNumber,
): PracticeWeek {
  const totals = {...week.missCountByKey};
  for (const [key, missCount] of Object.entries(missCountByKey)) {
    totals[Number(key)] = (totals[Number(key)] ?? 0) + missCount;
  }
  return {...week, missCountByKey: totals};
}

export function getActiveSeconds(week: PracticeWeek, date: LocalDate): number {
  const daySessions = week.sessions.filter(session => session.date === date);
  return Math.floor(
    calculateSum(daySessions.map(session => session.activeMs)) / 1000,
  );
}

/** Rounds down, so that a day shows its goal's minutes only once the goal is reached. */
export function getWholeMinutes(activeSeconds: number): number {
  return Math.floor(activeSeconds / 60);
}

export function isGoalReached(
  activeSeconds: number,
  dailyGoalMinutes: number,
): boolean {
  return getWholeMinutes(activeSeconds) >= dailyGoalMinutes;
}
