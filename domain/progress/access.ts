import {LESSONS_PER_LAND, type Land, type Song} from '../course';
import {isPassed, type ProgressById} from './pieceProgress';

/** 'locked' opens by playing; 'paidLocked' needs the plan. */
export type Access = 'open' | 'locked' | 'paidLocked';

export interface AccessContext {
  readonly lessons: ProgressById;
  readonly hasPlan: boolean;
}

export function getLandId(lessonId: number): number {
  return Math.ceil(lessonId / LESSONS_PER_LAND);
}

export function listLessonIds(landId: number): number[] {
  const firstLessonId = (landId - 1) * LESSONS_PER_LAND + 1;
  return Array.from(
    {length: LESSONS_PER_LAND},
    (_, index) => firstLessonId + index,
  );
}

/** Returns the land's first lesson that is not passed, or undefined when the land is complete. */
export function findNextLessonId(
  landId: number,
  lessons: ProgressById,
): number | undefined {
  return listLessonIds(landId).find(lessonId => !isPassed(lessons[lessonId]));
}

export function isLandComplete(landId: number, lessons: ProgressById): boolean {
  return findNextLessonId(landId, lessons) === undefined;
}

export function getLandAccess(
  land: Land,
  {lessons, hasPlan}: AccessContext,
): Access {
  if (!land.isFree && !hasPlan) {
    return 'paidLocked';
  }
  // An unreadable record in the previous land must not lock a land that the child has started.
  const isStarted = listLessonIds(land.id).some(id => isPassed(lessons[id]));
  return land.id === 1 || isStarted || isLandComplete(land.id - 1, lessons)
    ? 'open'
    : 'locked';
}

/** `land` is the land that holds the lesson. */
export function getLessonAccess(
  lessonId: number,
  land: Land,
  context: AccessContext,
): Access {
  const landAccess = getLandAccess(land, context);
  if (landAccess !== 'open') {
    return landAccess;
  }
  const {lessons} = context;
  return lessonId === 1 ||
    isPassed(lessons[lessonId - 1]) ||
    isPassed(lessons[lessonId])
    ? 'open'
    : 'locked';
}

export function getSongAccess(song: Song, {hasPlan}: AccessContext): Access {
  return song.isFree || hasPlan ? 'open' : 'paidLocked';
}
