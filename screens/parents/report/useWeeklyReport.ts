import {useState} from 'react';
import {
  addLocalDays,
  DAYS_PER_WEEK,
  getLocalDate,
  getWeekStart,
  type LocalDate,
} from '../../../domain/calendar';
import {clampDate, getFirstWeekStart} from '../../../domain/report/reportWeeks';
import {useAppStore} from '../../../store/AppStoreContext';
import {useChildRecords} from '../useChildRecords';
import {useCurrentDate} from '../useCurrentDate';

/** Holds the selected child and week, and returns their report; null when there is no profile. */
export function useWeeklyReport() {
  const today = getLocalDate(useCurrentDate());
  const family = useChildRecords();
  const activeProfileId = useAppStore(state => state.activeProfileId);
  const [profileId, selectChild] = useState(activeProfileId);
  const [requestedWeekStart, requestWeek] = useState<LocalDate | null>(null);

  const child =
    family.find(({profile}) => profile.id === profileId) ?? family[0];
  if (!child) {
    return null;
  }

  const currentWeekStart = getWeekStart(today);
  const firstWeekStart = getFirstWeekStart(child.profile, child.lessons, today);
  const weekStart = clampDate(
    requestedWeekStart ?? currentWeekStart,
    firstWeekStart,
    currentWeekStart,
  );
  const previousWeekStart = addLocalDays(weekStart, -DAYS_PER_WEEK);
  const isFirstWeek = weekStart === firstWeekStart;

  return {
    family,
    child,
    today,
    weekStart,
    isFirstWeek,
    isCurrentWeek: weekStart === currentWeekStart,
    summary: child.readSummary(weekStart),
    previousSummary: isFirstWeek ? null : child.readSummary(previousWeekStart),
    selectChild,
    showPreviousWeek: () => requestWeek(previousWeekStart),
    showNextWeek: () => requestWeek(addLocalDays(weekStart, DAYS_PER_WEEK)),
  };
}

export type WeeklyReport = NonNullable<ReturnType<typeof useWeeklyReport>>;
