import {addDays} from 'date-fns/addDays';
import {getLocalDate} from '../domain/calendar';
import type {CharacterKey} from '../domain/characters';
import {getItemAt} from '../domain/getItemAt';
import type {InputKind} from '../domain/input';
import type {KeyValueStore} from '../services/storage/KeyValueStore';
import {createAppStore} from '../store/createAppStore';
import {createFakeBilling} from './billing.fake';

const STAR_CYCLE = [3, 3, 2, 3, 3, 1, 3, 2] as const;
const MINUTE_CYCLE = [6, 12, 15, 0, 14, 17, 10, 4, 11];
const LESSONS_PER_DAY = 2;

export interface SampleChild {
  readonly name: string;
  readonly avatarCharacter?: CharacterKey;
  readonly passedLessonCount?: number;
  /** Days of practice history, ending today. */
  readonly practiceDayCount?: number;
  /** Replaces the history's figure for today. */
  readonly todaySeconds?: number;
  readonly dailyGoalMinutes?: number;
  readonly inputPreference?: InputKind;
}

/** Writes a family through the app's own actions, so the records are exactly what the app stores. */
export function seedFamily(
  keyValueStore: KeyValueStore,
  children: readonly SampleChild[],
  today: Date,
) {
  let date = today;
  const clock = {getDate: () => date, getMonotonicMs: () => 0};
  const actions = createAppStore({
    keyValueStore,
    clock,
    billing: createFakeBilling(),
  }).getState();

  function passLessons(lessonCount: number) {
    for (let lessonId = 1; lessonId <= lessonCount; lessonId += 1) {
      date = addDays(
        today,
        -Math.floor((lessonCount - lessonId) / LESSONS_PER_DAY),
      );
      const starCount = getItemAt(
        STAR_CYCLE,
        (lessonId - 1) % STAR_CYCLE.length,
      );
      actions.recordLessonAttempt(lessonId, {starCount, durationMs: 20_000});
    }
  }

  function addPractice(
    {practiceDayCount = 0, todaySeconds}: SampleChild,
    childIndex: number,
  ) {
    const dayCount = Math.max(
      practiceDayCount,
      todaySeconds === undefined ? 0 : 1,
    );
    for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
      date = addDays(today, -daysAgo);
      const cycleSeconds =
        60 *
        getItemAt(
          MINUTE_CYCLE,
          (daysAgo + 3 * childIndex) % MINUTE_CYCLE.length,
        );
      const seconds =
        daysAgo === 0 ? (todaySeconds ?? cycleSeconds) : cycleSeconds;
      actions.recordPracticeTime({
        date: getLocalDate(date),
        durationMs: seconds * 1000,
      });
      if (practiceDayCount > 0) {
        actions.recordMissedKeys({65: 3, 62: 2, 67: 1});
      }
    }
  }

  children.forEach((child, childIndex) => {
    const {
      name,
      avatarCharacter = 'do',
      passedLessonCount = 0,
      practiceDayCount = 0,
    } = child;
    const {dailyGoalMinutes = 10, inputPreference = 'screen'} = child;
    date = addDays(
      today,
      -Math.max(
        practiceDayCount,
        Math.floor(passedLessonCount / LESSONS_PER_DAY),
      ),
    );
    const profile = actions.createProfile({
      name,
      avatarCharacter,
      birthYear: null,
    });
    if (!profile) {
      throw new RangeError(
        `children has ${children.length} entries, more than a family can hold`,
      );
    }
    actions.updateProfile(profile.id, {dailyGoalMinutes, inputPreference});
    actions.selectProfile(profile.id);
    passLessons(passedLessonCount);
    addPractice(child, childIndex);
    actions.updateSettings({hasOfferedInputSetup: true});
  });
}

const TEN_YEARS = {
  passedLessonCount: 210,
  practiceDayCount: 3653,
  todaySeconds: 60,
};

export const SAMPLE_FAMILIES = {
  empty: [],
  newChild: [{name: 'Mai'}],
  family: [
    {name: 'Mai', passedLessonCount: 44, practiceDayCount: 21},
    {
      name: 'Bảo An',
      avatarCharacter: 'sol',
      passedLessonCount: 12,
      practiceDayCount: 10,
      todaySeconds: 120,
    },
    {
      name: 'Leo',
      avatarCharacter: 'si',
      passedLessonCount: 3,
      practiceDayCount: 2,
      todaySeconds: 0,
    },
  ],
  longNames: [
    {name: 'Nguyễn Hoàng Bảo Anh', passedLessonCount: 44, practiceDayCount: 21},
    {
      name: 'WWWWWWWWWWWWWWWWWWWW',
      avatarCharacter: 'mi',
      passedLessonCount: 12,
    },
    {name: 'Maximilian-Alexander', avatarCharacter: 'la', passedLessonCount: 3},
    {name: 'Đặng Thị Thùy Phương', avatarCharacter: 'fa'},
  ],
  tenYears: [
    {...TEN_YEARS, name: 'Mai'},
    {...TEN_YEARS, name: 'Bảo An', avatarCharacter: 'sol'},
    {...TEN_YEARS, name: 'Leo', avatarCharacter: 'si'},
    {...TEN_YEARS, name: 'Linh', avatarCharacter: 'mi'},
  ],
} as const satisfies Record<string, readonly SampleChild[]>;
