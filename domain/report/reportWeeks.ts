import {getLocalDate, getWeekStart, type LocalDate} from '../calendar';
import type {Profile} from '../profile';
import type {ProgressById} from '../progress/pieceProgress';

/**
 * Returns the Monday of a child's earliest report. `createdAt` alone is not enough: the clock
 * or the time zone may have been set back since the profile was created.
 */
export function getFirstWeekStart(
  {createdAt}: Pick<Profile, 'createdAt'>,
  lessons: ProgressById,
  today: LocalDate,
): LocalDate {
  const dates = [
    getLocalDate(new Date(createdAt)),
    ...Object.values(lessons).flatMap(lesson => lesson.firstPassedOn ?? []),
  ];
  return getWeekStart(
    dates.reduce(
      (earliest, date) => (date < earliest ? date : earliest),
      today,
    ),
  );
}

export function clampDate(
  date: LocalDate,
  earliest: LocalDate,
  latest: LocalDate,
): LocalDate {
  if (date < earliest) {
    return earliest;
  }
  return date > latest ? latest : date;
}
