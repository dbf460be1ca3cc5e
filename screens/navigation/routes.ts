import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {PieceRef} from '../../domain/play/pieceRef';
import type {PlayMode} from '../../domain/play/playMode';
import type {PlayOutcome} from '../../domain/play/playOutcome';
import type {AttemptRewards} from '../../store/slices/progressSlice';

export type ChildRoutes = {
  ProfilePicker: undefined;
  LandMap: undefined;
  StageList: {landId: number};
  Theory: {stageId: number};
  LessonIntro: {lessonId: number};
  Play: {pieceRef: PieceRef; mode: PlayMode};
  Result: {pieceRef: PieceRef; outcome: PlayOutcome; rewards: AttemptRewards};
  LandComplete: {landId: number};
  Songs: undefined;
  SongIntro: {songId: number};
  StickerBook: undefined;
  Games: undefined;
  FindKey: undefined;
  HighLow: undefined;
  TapAlong: undefined;
  FreePlay: undefined;
  ParentGate: {destination: 'ParentsHome' | 'ProfileEditor'};
};

export type ParentRoutes = {
  ParentsHome: undefined;
  Profiles: undefined;
  /** Without parameters, creates a profile. */
  ProfileEditor: {profileId: string} | undefined;
  WeeklyReport: undefined;
  Reminders: undefined;
  DailyGoal: undefined;
  InputDevice: {isFirstSetup: true} | undefined;
  LearningPlan: undefined;
  LanguageHelp: undefined;
  Privacy: {section: 'privacy' | 'terms' | 'credits'} | undefined;
};

export type Routes = ChildRoutes & ParentRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export type AppNavigation = NativeStackNavigationProp<Routes>;
