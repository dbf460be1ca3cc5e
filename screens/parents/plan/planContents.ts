import {getLand, LANDS, LESSONS, SONGS, STICKERS} from '../../../content';
import {GAME_IDS} from '../../../domain/games/gameId';
import {getLandId} from '../../../domain/progress/access';

function countByAccess(items: readonly {isFree: boolean}[]) {
  const free = items.filter(item => item.isFree).length;
  return {free, paid: items.length - free};
}

/** Counted from the content, so that the offer cannot promise what the app lacks. */
export const PLAN_CONTENTS = {
  lands: countByAccess(LANDS),
  lessons: countByAccess(LESSONS.map(({id}) => getLand(getLandId(id)))),
  songs: countByAccess(SONGS),
  stickerCount: STICKERS.length,
  freeStickerCount: countByAccess(STICKERS).free,
  gameCount: GAME_IDS.length,
};
