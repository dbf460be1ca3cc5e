import {startOfDay} from 'date-fns/startOfDay';
import {getLocalDate, type LocalDate} from '../calendar';

export const IDLE_TIMEOUT_MS = 20_000;

/** The stretch of practice that has not been collected yet, on the monotonic clock. */
export interface PracticeTimer {
  readonly startMs: number;
  /** `IDLE_TIMEOUT_MS` after the latest input. */
  readonly deadlineMs: number;
}

export interface DailyDuration {
  readonly date: LocalDate;
  readonly durationMs: number;
}

export function isTimerRunning(
  timer: PracticeTimer | null,
  nowMs: number,
): timer is PracticeTimer {
  return timer !== null && nowMs <= timer.deadlineMs;
}

/** Extends a running timer, or starts a new one. Collect an expired timer first. */
export function registerInput(
  timer: PracticeTimer | null,
  nowMs: number,
): PracticeTimer {
  const startMs = isTimerRunning(timer, nowMs) ? timer.startMs : nowMs;
  return {startMs, deadlineMs: nowMs + IDLE_TIMEOUT_MS};
}

function splitAtMidnight(end: Date, durationMs: number): DailyDuration[] {
  const sinceMidnightMs = end.getTime() - startOfDay(end).getTime();
  const todayMs = Math.min(durationMs, sinceMidnightMs);
  const start = new Date(end.getTime() - durationMs);
  return [
    {date: getLocalDate(start), durationMs: durationMs - todayMs},
    {date: getLocalDate(end), durationMs: todayMs},
  ].filter(part => part.durationMs > 0);
}

/**
 * Returns the practice up to `nowMs` and the timer for what follows. The length comes from
 * the monotonic clock, and `wallDate` only names the day, so setting the clock adds nothing.
 */
export function collectPractice(
  timer: PracticeTimer,
  nowMs: number,
  wallDate: Date,
): {durations: DailyDuration[]; timer: PracticeTimer | null} {
  const endMs = Math.min(nowMs, timer.deadlineMs);
  const end = new Date(wallDate.getTime() - (nowMs - endMs));
  return {
    durations: splitAtMidnight(end, endMs - timer.startMs),
    timer: endMs < timer.deadlineMs ? {...timer, startMs: endMs} : null,
  };
}
