import type {LocalDate} from '../domain/calendar';
import {
  UNPLAYED_PROGRESS,
  type ProgressById,
} from '../domain/progress/pieceProgress';

/** Returns progress in which lesson N was first passed on `passDates[N - 1]`. */
export function createPassedLessons(
  passDates: readonly LocalDate[],
): ProgressById {
  return Object.fromEntries(
    passDates.map((firstPassedOn, index) => [
      index + 1,
      {...UNPLAYED_PROGRESS, bestStars: 3, attempts: 1, firstPassedOn},
    ]),
  );
}
