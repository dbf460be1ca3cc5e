import uuid from 'react-native-uuid';
import type {GameId} from '../../domain/games/gameId';
import type {InputKind} from '../../domain/input';
import type {SliceContext} from '../appState';
import {
  getBestScoresRecord,
  getIntroductionsRecord,
  type BestScores,
} from '../persistence/profileRecords';
import {requireActiveProfileId} from '../selectors';

/** A game or practice mode that is explained the first time that the child meets it. */
type Introduction = GameId | 'inTime' | 'reading';

/** The child who is playing now. */
export interface ChildSlice {
  readonly activeProfileId: string | null;
  readonly practiceSessionId: string;
  readonly selectedInputKind: InputKind | null;
  readonly bestScores: BestScores;
  readonly introductions: readonly string[];
  selectProfile(profileId: string): void;
  selectInputKind(kind: InputKind | null): void;
  /** Keeps `score` if it is the child's best. */
  recordGameScore(gameId: GameId, score: number): void;
  recordIntroduction(introduction: Introduction): void;
}

export function createChildSlice({
  records,
  get,
  set,
}: SliceContext): ChildSlice {
  return {
    activeProfileId: null,
    practiceSessionId: '',
    selectedInputKind: null,
    bestScores: {},
    introductions: [],

    selectProfile(profileId) {
      set({
        activeProfileId: profileId,
        practiceSessionId: uuid.v4(),
        selectedInputKind: null,
        progress: get().readProgress(profileId),
        today: get().readToday(profileId),
        bestScores: records.read(getBestScoresRecord(profileId)) ?? {},
        introductions: records.read(getIntroductionsRecord(profileId)) ?? [],
      });
      get().awardWithheldStickers();
    },

    selectInputKind: selectedInputKind => set({selectedInputKind}),

    recordGameScore(gameId, score) {
      const bestScore = Math.max(score, get().bestScores[gameId] ?? 0);
      const bestScores = {...get().bestScores, [gameId]: bestScore};
      records.write(
        getBestScoresRecord(requireActiveProfileId(get())),
        bestScores,
      );
      set({bestScores});
    },

    recordIntroduction(introduction) {
      const introductions = [
        ...new Set([...get().introductions, introduction]),
      ];
      records.write(
        getIntroductionsRecord(requireActiveProfileId(get())),
        introductions,
      );
      set({introductions});
    },
  };
}
