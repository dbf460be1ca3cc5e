import type {ComponentType} from 'react';
import {PALETTES, type Palette} from '../../config/theme';
import type {CharacterKey} from '../../domain/characters';
import type {GameId} from '../../domain/games/gameId';
import {FestivalBackdrop, GardenBackdrop, SeaBackdrop} from './gameBackdrops';

interface GameTheme {
  readonly guideCharacter: CharacterKey;
  readonly palette: Palette;
  readonly Backdrop: ComponentType;
}

export const GAME_THEMES: Record<GameId, GameTheme> = {
  findKey: {
    guideCharacter: 'do',
    palette: PALETTES.fa,
    Backdrop: GardenBackdrop,
  },
  highLow: {guideCharacter: 'la', palette: PALETTES.la, Backdrop: SeaBackdrop},
  tapAlong: {
    guideCharacter: 'mi',
    palette: PALETTES.si,
    Backdrop: FestivalBackdrop,
  },
};
