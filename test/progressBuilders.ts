import {
  UNPLAYED_PROGRESS,
  type PieceProgress,
  type ProgressById,
} from '../domain/progress/pieceProgress';

export const PASSED_PROGRESS: PieceProgress = {
  ...UNPLAYED_PROGRESS,
  bestStars: 1,
  attempts: 1,
  firstPassedOn: '2027-01-04',
};

/** Returns progress in which lessons 1 to `lessonCount` are passed, except `skippedLessonId`. */
export function buildPassedLessons(
  lessonCount: number,
  skippedLessonId?: number,
): ProgressById {
  return Object.fromEntries(
    Array.from({length: lessonCount}, (_, index) => index + 1)
      .filter(lessonId => lessonId !== skippedLessonId)
      .map(lessonId => [lessonId, PASSED_PROGRESS]),
  );
}
