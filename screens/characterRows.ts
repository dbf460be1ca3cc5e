import {CHARACTER_KEYS, type CharacterKey} from '../domain/characters';

const PORTRAIT_ROWS = [CHARACTER_KEYS.slice(0, 3), CHARACTER_KEYS.slice(3)];

/** Returns all seven characters in one row, or in two on an upright tablet. */
export function listCharacterRows(
  isPortrait: boolean,
): readonly (readonly CharacterKey[])[] {
  return isPortrait ? PORTRAIT_ROWS : [CHARACTER_KEYS];
}
