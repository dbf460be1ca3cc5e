import type {Land, Sticker} from '../domain/course';
import {STICKERS} from './stickers';

/** Returns the stickers that the land's lessons award, in unlock order. */
export function listLandStickers(land: Land): Sticker[] {
  return STICKERS.filter(sticker => sticker.characterKey === land.characterKey);
}
