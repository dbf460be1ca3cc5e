import type {ComponentType} from 'react';
import type {PictureName} from '../../components/art/Picture';
import {PALETTES, type Palette} from '../../config/theme';
import type {CharacterKey} from '../../domain/characters';
import type {GameId} from '../../domain/games/gameId';
import {FestivalBackdrop, GardenBackdrop, SeaBackdrop} from './gameBackdrops';

interface GameTheme {
  readonly guideCharacter: CharacterKey;
  readonly palette: Palette;
  readonly Backdrop: ComponentType;
  /** Drawn behind the guide character's feet on the end screen. */
  readonly platform: PictureName;
}

export const GAME_THEMES: Record<GameId, GameTheme> = {
  findKey: {
    guideCharacter: 'do',
    palette: PALETTES.fa,
    Backdrop: GardenBackdrop,
    platform: 'games/bush',
  },
  highLow: {
    guideCharacter: 'la',
    palette: PALETTES.la,
    Backdrop: SeaBackdrop,
    platform: 'games/boat',
  },
  tapAlong: {
    guideCharacter: 'mi',
    palette: PALETTES.si,
    Backdrop: FestivalBackdrop,
    platform: 'games/drum',
  },
};
