import {
  getLessonId,
  LESSONS_PER_LAND,
  LESSONS_PER_STAGE,
  STAGES_PER_LAND,
} from '../course';
import {MIDDLE_C, SEMITONES_PER_OCTAVE} from '../music/pitch';
import type {CountByNumber} from '../play/playSession';
import type {AccessContext} from '../progress/access';
import {isPassed, type ProgressById} from '../progress/pieceProgress';

const MAX_MISSED_NOTE_COUNT = 3;

export interface MissedNote {
  readonly midi: number;
  readonly missCount: number;
}

/** Returns the notes with the most misses first; of two with the same count, the lower. */
export function listMostMissedNotes(
  missCountByKey: CountByNumber,
): MissedNote[] {
  return Object.entries(missCountByKey)
    .map(([midi, missCount]) => ({midi: Number(midi), missCount}))
    .filter(note => note.missCount > 0)
    .sort(
      (first, second) =>
        second.missCount - first.missCount || first.midi - second.midi,
    )
    .slice(0, MAX_MISSED_NOTE_COUNT);
}

/** Stands in for the octave number, which a parent would read as a finger number. */
export function getRegister(midi: number): 'low' | 'middle' | 'high' {
  if (midi < MIDDLE_C) {
    return 'low';
  }
  return midi < MIDDLE_C + SEMITONES_PER_OCTAVE ? 'middle' : 'high';
}

export interface StageProgress {
  readonly stageId: number;
  readonly passedLessonCount: number;
}

function countPassedInStage(lessons: ProgressById, stageId: number): number {
  return Array.from(
    {length: LESSONS_PER_STAGE},
    (_, index) => lessons[getLessonId(stageId, index + 1)],
  ).filter(isPassed).length;
}

/**
 * Returns the first incomplete stage, or the last when all are complete. A child who has
 * never had access to the paid lands stays on the free land's last stage.
 */
export function findCurrentStage(
  {lessons, hasPlan}: AccessContext,
  stageCount: number,
): StageProgress {
  const hasPlayedPaidLesson = lessons[LESSONS_PER_LAND + 1] !== undefined;
  const lastStageId =
    hasPlan || hasPlayedPaidLesson ? stageCount : STAGES_PER_LAND;
  let stageId = 1;
  while (
    stageId < lastStageId &&
    countPassedInStage(lessons, stageId) === LESSONS_PER_STAGE
  ) {
    stageId += 1;
  }
  return {stageId, passedLessonCount: countPassedInStage(lessons, stageId)};
}
