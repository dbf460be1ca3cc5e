import type {Song} from './course';

export type SongDifficulty = 'easy' | 'medium' | 'hard';

const LAST_EASY_STAGE_ID = 7;
const LAST_MEDIUM_STAGE_ID = 14;

/** Rates a song by the third of the course in which all of its melody has been taught. */
export function getSongDifficulty({
  melodyStageId,
}: Pick<Song, 'melodyStageId'>): SongDifficulty {
  if (melodyStageId <= LAST_EASY_STAGE_ID) {
    return 'easy';
  }
  return melodyStageId <= LAST_MEDIUM_STAGE_ID ? 'medium' : 'hard';
}
