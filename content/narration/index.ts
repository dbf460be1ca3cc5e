import {GAME_LINES} from './games';
import {GOAL_LINES} from './goal';
import {LAND_COMPLETE_LINES} from './landComplete';
import {LESSON_LINES} from './lesson';
import {NAVIGATION_LINES} from './navigation';
import {RESULT_LINES} from './result';
import {SONG_LINES} from './songs';
import {STICKER_LINES} from './stickers';
import {THEORY_LINES} from './theory';

export const NARRATION_LINES = {
  ...GAME_LINES,
  ...GOAL_LINES,
  ...LAND_COMPLETE_LINES,
  ...LESSON_LINES,
  ...NAVIGATION_LINES,
  ...RESULT_LINES,
  ...SONG_LINES,
  ...STICKER_LINES,
  ...THEORY_LINES,
};

export type NarrationLineId = keyof typeof NARRATION_LINES;
