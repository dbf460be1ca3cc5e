import type {CharacterKey} from '../domain/characters';
import type {Titled} from '../domain/course';
import {selectHand, type Piece} from '../domain/music/piece';
import type {PieceRef} from '../domain/play/pieceRef';
import {
  getLandId,
  getLessonAccess,
  getSongAccess,
  type Access,
  type AccessContext,
} from '../domain/progress/access';
import {getLessonDemoClipId, getSongDemoClipId} from './clipIds';
import {getLand, getLesson, getSong, getStage} from './index';

/** A lesson or a song, as the screens that play it need it. */
export interface PlayablePiece extends Pick<Titled, 'titleKey'> {
  readonly piece: Piece;
  readonly guideCharacter: CharacterKey;
  readonly demoClipId: string;
}

export function getStageCharacter(stageId: number): CharacterKey {
  return getLand(getStage(stageId).landId).characterKey;
}

export function getPlayablePiece(pieceRef: PieceRef): PlayablePiece {
  if (pieceRef.kind === 'lesson') {
    const lesson = getLesson(pieceRef.id);
    return {
      titleKey: lesson.titleKey,
      piece: lesson,
      guideCharacter: getStageCharacter(lesson.stageId),
      demoClipId: getLessonDemoClipId(lesson.id),
    };
  }
  const song = getSong(pieceRef.id);
  return {
    titleKey: song.titleKey,
    piece: pieceRef.hands === 'both' ? song : selectHand(song, 'right'),
    guideCharacter: getStageCharacter(song.melodyStageId),
    demoClipId: getSongDemoClipId(song.id, pieceRef.hands),
  };
}

/** The one decision that every route into a lesson or song asks. */
export function getPieceAccess(
  {kind, id}: Pick<PieceRef, 'kind' | 'id'>,
  context: AccessContext,
): Access {
  return kind === 'lesson'
    ? getLessonAccess(id, getLand(getLandId(id)), context)
    : getSongAccess(getSong(id), context);
}
