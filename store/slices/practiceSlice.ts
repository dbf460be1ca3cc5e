import {
  getLocalDate,
  getWeekStart,
  type LocalDate,
} from '../../domain/calendar';
import type {CountByNumber} from '../../domain/play/playSession';
import type {DailyDuration} from '../../domain/practice/practiceTimer';
import {
  addMissCounts,
  addPracticeTime,
  EMPTY_PRACTICE_WEEK,
  getActiveSeconds,
  type PracticeWeek,
} from '../../domain/practice/practiceWeek';
import type {SliceContext} from '../appState';
import {getWeekRecord} from '../persistence/profileRecords';
import {requireActiveProfileId} from '../selectors';

interface PracticeDay {
  readonly activeSeconds: number;
  readonly isCelebrated: boolean;
}

export interface PracticeSlice {
  /** Of the active profile. */
  readonly today: PracticeDay;
  /** Returns the week that contains `date`. */
  readPracticeWeek(profileId: string, date: LocalDate): PracticeWeek;
  readToday(profileId: string): PracticeDay;
  /** Call it whenever the date may have changed. */
  refreshToday(): void;
  recordPracticeTime(duration: DailyDuration): void;
  recordMissedKeys(missCountByKey: CountByNumber): void;
  recordGoalCelebration(): void;
}

export function createPracticeSlice({
  records,
  clock,
  get,
  set,
}: SliceContext): PracticeSlice {
  const getToday = () => getLocalDate(clock.getDate());

  function updateWeek(
    date: LocalDate,
    update: (week: PracticeWeek) => PracticeWeek,
  ) {
    const profileId = requireActiveProfileId(get());
    records.write(
      getWeekRecord(profileId, getWeekStart(date)),
      update(get().readPracticeWeek(profileId, date)),
    );
    get().refreshToday();
  }

  return {
    today: {activeSeconds: 0, isCelebrated: false},

    readPracticeWeek: (profileId, date) =>
      records.read(getWeekRecord(profileId, getWeekStart(date))) ??
      EMPTY_PRACTICE_WEEK,

    readToday(profileId) {
      const date = getToday();
      const week = get().readPracticeWeek(profileId, date);
      return {
        activeSeconds: getActiveSeconds(week, date),
        isCelebrated: week.celebratedDates.includes(date),
      };
    },

    refreshToday() {
      const {activeProfileId, readToday} = get();
      if (activeProfileId !== null) {
        set({today: readToday(activeProfileId)});
      }
    },

    recordPracticeTime: duration =>
      updateWeek(duration.date, week =>
        addPracticeTime(week, get().practiceSessionId, duration),
      ),

    recordMissedKeys: missCountByKey =>
      updateWeek(getToday(), week => addMissCounts(week, missCountByKey)),

    recordGoalCelebration() {
      const date = getToday();
      updateWeek(date, week => ({
        ...week,
        celebratedDates: [...week.celebratedDates, date],
      }));
    },
  };
}
