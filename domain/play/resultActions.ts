import {isPassed, type PieceProgress} from '../progress/pieceProgress';
import {isSuccess, type PlayOutcome} from './playOutcome';

const CHALLENGE_MODES = ['inTime', 'reading'] as const;
export type ChallengeMode = (typeof CHALLENGE_MODES)[number];

/** Reading waits until the staff has been taught. */
const REQUIRED_LESSON_COUNTS: Record<ChallengeMode, number> = {
  inTime: 3,
  reading: 12,
};
const FAILURES_BEFORE_HARD_PART = 2;

export const RHYTHM_STAGE_IDS: readonly number[] = [5, 8, 14];

/** Returns the modes that a child who has passed `passedLessonCount` lessons can play on a piece. */
export function listChallengeModes(
  progress: PieceProgress | undefined,
  passedLessonCount: number,
): ChallengeMode[] {
  return isPassed(progress)
    ? CHALLENGE_MODES.filter(
        mode => passedLessonCount >= REQUIRED_LESSON_COUNTS[mode],
      )
    : [];
}

export type ResultAction =
  'map' | 'retry' | 'next' | 'hardPart' | 'bothHands' | ChallengeMode;

export interface ResultSituation {
  readonly outcome: PlayOutcome;
  readonly failureStreak: number;
  readonly challengeModes: readonly ChallengeMode[];
  readonly introductions: readonly string[];
  readonly isRhythmStage: boolean;
  readonly hasNewSticker: boolean;
  readonly hasCompletedLand: boolean;
}

export interface ResultActions {
  readonly primary: Exclude<ResultAction, 'map' | ChallengeMode>;
  readonly secondary: readonly ResultAction[];
  /** The secondary action that the character talks about. */
  readonly invited: 'hardPart' | ChallengeMode | null;
}

function getFailureActions({failureStreak}: ResultSituation): ResultActions {
  return failureStreak >= FAILURES_BEFORE_HARD_PART
    ? {primary: 'hardPart', secondary: ['map', 'retry'], invited: null}
    : {primary: 'retry', secondary: ['map', 'hardPart'], invited: null};
}

/** Offers at most two modes, of which at most one is new, and no new one beside a sticker. */
function getPassActions(
  situation: ResultSituation,
  hasHardPassage: boolean,
): ResultActions {
  const {challengeModes, introductions, isRhythmStage, hasNewSticker} =
    situation;
  const knownModes = challengeModes.filter(mode =>
    introductions.includes(mode),
  );
  const newMode = hasNewSticker
    ? undefined
    : challengeModes.find(mode => !knownModes.includes(mode));

  if (isRhythmStage) {
    const otherModes = hasHardPassage
      ? (['hardPart'] as const)
      : knownModes.filter(mode => mode !== 'inTime');
    return {
      primary: 'next',
      secondary: ['map', 'retry', 'inTime', ...otherModes],
      invited: 'inTime',
    };
  }
  if (hasHardPassage) {
    return {
      primary: 'next',
      secondary: ['map', 'retry', 'hardPart'],
      invited: 'hardPart',
    };
  }
  const modes = newMode ? [...knownModes, newMode] : knownModes;
  return {
    primary: 'next',
    secondary: ['map', 'retry', ...modes],
    invited: newMode ?? null,
  };
}

export function getResultActions(situation: ResultSituation): ResultActions {
  const {outcome} = situation;
  if (situation.hasCompletedLand) {
    return {primary: 'next', secondary: [], invited: null};
  }
  if (outcome.kind === 'standard') {
    return isSuccess(outcome)
      ? getPassActions(situation, outcome.hardPassage !== null)
      : getFailureActions(situation);
  }
  if (outcome.kind === 'oneHand') {
    return {primary: 'bothHands', secondary: ['map', 'retry'], invited: null};
  }
  return isSuccess(outcome)
    ? {primary: 'next', secondary: ['map', 'retry'], invited: null}
    : {primary: 'retry', secondary: ['map', 'next'], invited: null};
}
