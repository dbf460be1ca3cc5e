import {useMemo} from 'react';
import type {LocalDate} from '../../domain/calendar';
import type {PracticeWeek} from '../../domain/practice/practiceWeek';
import type {Profile} from '../../domain/profile';
import type {ProgressById} from '../../domain/progress/pieceProgress';
import {summarizeWeek, type WeekSummary} from '../../domain/report/weekSummary';
import {useAppStore} from '../../store/AppStoreContext';

interface ChildRecords {
  readonly profile: Profile;
  readonly lessons: ProgressById;
  readWeek(weekStart: LocalDate): PracticeWeek;
  readSummary(weekStart: LocalDate): WeekSummary;
}

/** Returns each child's records. Weeks are read one at a time, so the cost does not grow with history. */
export function useChildRecords(): readonly ChildRecords[] {
  const profiles = useAppStore(state => state.profiles);
  const readProgress = useAppStore(state => state.readProgress);
  const readPracticeWeek = useAppStore(state => state.readPracticeWeek);

  return useMemo(
    () =>
      profiles.map(profile => {
        const lessons = readProgress(profile.id).lesson;
        const readWeek = (weekStart: LocalDate) =>
          readPracticeWeek(profile.id, weekStart);
        const readSummary = (weekStart: LocalDate) =>
          summarizeWeek({
            weekStart,
            week: readWeek(weekStart),
            lessons,
            dailyGoalMinutes: profile.dailyGoalMinutes,
          });
        return {profile, lessons, readWeek, readSummary};
      }),
    [profiles, readProgress, readPracticeWeek],
  );
}
