import type {ComponentType} from 'react';
import {FindKeyScreen} from '../games/FindKeyScreen';
import {FreePlayScreen} from '../games/FreePlayScreen';
import {GamesScreen} from '../games/GamesScreen';
import {HighLowScreen} from '../games/HighLowScreen';
import {TapAlongScreen} from '../games/TapAlongScreen';
import {LandCompleteScreen} from '../landComplete/LandCompleteScreen';
import {LessonIntroScreen} from '../lesson/LessonIntroScreen';
import {PlayScreen} from '../lesson/PlayScreen';
import {ResultScreen} from '../lesson/ResultScreen';
import {TheoryScreen} from '../lesson/TheoryScreen';
import {LandMapScreen} from '../map/LandMapScreen';
import {StageListScreen} from '../map/StageListScreen';
import {ParentGateScreen} from '../parents/ParentGateScreen';
import {ProfilePickerScreen} from '../profilePicker/ProfilePickerScreen';
import {SongIntroScreen} from '../songs/SongIntroScreen';
import {SongsScreen} from '../songs/SongsScreen';
import {StickerBookScreen} from '../stickers/StickerBookScreen';
import type {ChildRoutes, ScreenProps} from './routes';

export const CHILD_SCREENS = {
  ProfilePicker: ProfilePickerScreen,
  LandMap: LandMapScreen,
  StageList: StageListScreen,
  Theory: TheoryScreen,
  LessonIntro: LessonIntroScreen,
  Play: PlayScreen,
  Result: ResultScreen,
  LandComplete: LandCompleteScreen,
  Songs: SongsScreen,
  SongIntro: SongIntroScreen,
  StickerBook: StickerBookScreen,
  Games: GamesScreen,
  FindKey: FindKeyScreen,
  HighLow: HighLowScreen,
  TapAlong: TapAlongScreen,
  FreePlay: FreePlayScreen,
  ParentGate: ParentGateScreen,
} satisfies {[Name in keyof ChildRoutes]: ComponentType<ScreenProps<Name>>};
