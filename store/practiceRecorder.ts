import {
  collectPractice,
  isTimerRunning,
  registerInput,
  type DailyDuration,
  type PracticeTimer,
} from '../domain/practice/practiceTimer';
import type {Clock} from '../services/clock/Clock';

/** The most practice that a killed app can lose. */
const SAVE_INTERVAL_MS = 5000;

export interface PracticeRecorder {
  registerInput(): void;
  /** Saves what has been practised and counts nothing until the next input. */
  stop(): void;
}

export function createPracticeRecorder(
  clock: Clock,
  save: (duration: DailyDuration) => void,
): PracticeRecorder {
  let timer: PracticeTimer | null = null;
  let saveInterval: ReturnType<typeof setInterval> | undefined;

  function savePractice() {
    if (timer) {
      const collected = collectPractice(
        timer,
        clock.getMonotonicMs(),
        clock.getDate(),
      );
      timer = collected.timer;
      collected.durations.forEach(save);
    }
  }

  return {
    registerInput() {
      const nowMs = clock.getMonotonicMs();
      if (!isTimerRunning(timer, nowMs)) {
        savePractice();
      }
      timer = registerInput(timer, nowMs);
      saveInterval ??= setInterval(savePractice, SAVE_INTERVAL_MS);
    },
    stop() {
      savePractice();
      timer = null;
      clearInterval(saveInterval);
      saveInterval = undefined;
    },
  };
}
