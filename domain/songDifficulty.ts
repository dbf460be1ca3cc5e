import type {Song} from './course';

export type SongDifficulty = 1 | 2 | 3;

const LAST_EASY_STAGE_ID = 7;
const LAST_MEDIUM_STAGE_ID = 14;

/** Returns the third of the course in which the last element of the melody is taught. */
export function getSongDifficulty({
  melodyStageId,
}: Pick<Song, 'melodyStageId'>): SongDifficulty {
  if (melodyStageId <= LAST_EASY_STAGE_ID) {
    return 1;
  }
  return melodyStageId <= LAST_MEDIUM_STAGE_ID ? 2 : 3;
}
