import type {Song} from '../../domain/course';
import {parsePiece, type PieceNotation} from '../../domain/music/notation';
import type {Piece} from '../../domain/music/piece';

type SongNotation = Omit<Song, keyof Piece | 'titleKey'> & PieceNotation;

export function defineSongs(notations: readonly SongNotation[]): Song[] {
  return notations.map(notation => {
    const {id, title, origin, isFree, melodyStageId, leftHandStageId} =
      notation;
    return {
      id,
      titleKey: `titles.song${id}`,
      title,
      origin,
      isFree,
      melodyStageId,
      leftHandStageId,
      ...parsePiece(notation, `song ${id}`),
    };
  });
}
