import {PALETTES} from '../../../config/theme';
import type {CharacterKey} from '../../../domain/characters';

/** The land's colour at 45%, which a card's white shows through. */
export function getCardEdgeColor(characterKey: CharacterKey): string {
  return `${PALETTES[characterKey].base}73`;
}
