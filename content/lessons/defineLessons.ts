import {getLessonId, type Lesson} from '../../domain/course';
import type {LocalizedText} from '../../domain/language';
import {parsePiece, type PieceNotation} from '../../domain/music/notation';

interface LessonNotation extends PieceNotation {
  readonly title: LocalizedText;
}

/** Parses a stage's lessons and numbers them in array order. */
export function defineLessons(
  stageId: number,
  notations: readonly LessonNotation[],
): Lesson[] {
  return notations.map((notation, index) => {
    const order = index + 1;
    const id = getLessonId(stageId, order);
    return {
      id,
      stageId,
      order,
      titleKey: `titles.lesson${id}`,
      title: notation.title,
      ...parsePiece(notation, `lesson ${id}`),
    };
  });
}
