import {getItemAt} from '../getItemAt';
import {pickItem, type RandomSource} from '../random';
import {judgeTaps, type TapJudgement} from './judgeTaps';

/** 96 beats a minute. */
export const BEAT_MS = 625;
export const BEATS_PER_MEASURE = 4;
/** The beat of a turn on which each phase starts. Beat 0 is the rhythm's first sound. */
export const PHASE_START_BEATS = {
  ready: -1.5,
  listening: 0,
  countIn: 4,
  tapping: 8,
  judged: 12.5,
};
/** With it a turn lasts just over 10 s, so six turns fill a round. */
export const FEEDBACK_MS = 1300;
/** Taps before this range belong to the count-in and cost nothing. Relative to the tapping measure. */
const TAP_RANGE_MS = {start: -250, end: BEATS_PER_MEASURE * BEAT_MS + 200};
/** A chord, or both hands on the drum, is one tap. */
const SIMULTANEOUS_TAP_MS = 70;

export type TurnPhase = keyof typeof PHASE_START_BEATS;
/** Onsets in beats. */
export type Rhythm = readonly number[];

// prettier-ignore
const RHYTHMS_BY_LEVEL: readonly (readonly Rhythm[])[] = [
  [[0, 1, 2], [0, 1, 2, 3]],
  [[0, 2, 3], [0, 1, 3]],
  [[0, 1, 1.5, 2], [0, 0.5, 1, 2], [0, 2, 2.5, 3]],
  [[0, 1, 2, 2.5, 3], [0, 0.5, 1, 2, 3], [0, 1, 1.5, 2, 3]],
  [[0, 0.5, 1, 1.5, 2, 3], [0, 0.5, 1, 2, 2.5, 3], [0, 0.5, 2, 2.5, 3]],
];

/** Every half beat of a turn, up to its judgement. */
export const TURN_BEATS: readonly number[] = Array.from(
  {length: (PHASE_START_BEATS.judged - PHASE_START_BEATS.ready) * 2 + 1},
  (_, index) => PHASE_START_BEATS.ready + index / 2,
);

export interface TapAlongState {
  readonly turnIndex: number;
  readonly level: number;
  readonly rhythm: Rhythm;
  /** One of `TURN_BEATS`. */
  readonly beat: number;
  /** Relative to the start of the tapping measure. */
  readonly tapTimesMs: readonly number[];
  /** Of the turns before this one. */
  readonly earlierScore: number;
}

/** Returns the time of `beat` since the start of its turn. */
export function getTurnTimeMs(beat: number): number {
  return (beat - PHASE_START_BEATS.ready) * BEAT_MS;
}

export function getTurnPhase(beat: number): TurnPhase {
  const phases = ['judged', 'tapping', 'countIn', 'listening'] as const;
  return phases.find(phase => beat >= PHASE_START_BEATS[phase]) ?? 'ready';
}

export function startTapAlong(random: RandomSource): TapAlongState {
  return {
    turnIndex: 0,
    level: 0,
    rhythm: pickItem(random, getItemAt(RHYTHMS_BY_LEVEL, 0)),
    beat: PHASE_START_BEATS.ready,
    tapTimesMs: [],
    earlierScore: 0,
  };
}

export function restartTurn(state: TapAlongState): TapAlongState {
  return {...state, beat: PHASE_START_BEATS.ready, tapTimesMs: []};
}

export function applyTap(
  state: TapAlongState,
  turnTimeMs: number,
): TapAlongState {
  const tapMs = turnTimeMs - getTurnTimeMs(PHASE_START_BEATS.tapping);
  const isIgnored =
    getTurnPhase(state.beat) === 'judged' ||
    tapMs < TAP_RANGE_MS.start ||
    tapMs > TAP_RANGE_MS.end ||
    state.tapTimesMs.some(
      otherMs => Math.abs(tapMs - otherMs) < SIMULTANEOUS_TAP_MS,
    );
  return isIgnored
    ? state
    : {...state, tapTimesMs: [...state.tapTimesMs, tapMs]};
}

export function judgeTurn({
  rhythm,
  tapTimesMs,
}: Pick<TapAlongState, 'rhythm' | 'tapTimesMs'>): TapJudgement {
  return judgeTaps(
    rhythm.map(beat => beat * BEAT_MS),
    tapTimesMs,
  );
}

/** Allows one onset to be missed. */
export function isTurnPassed(state: TapAlongState): boolean {
  return judgeTurn(state).points >= state.rhythm.length - 1;
}

export function calculateTapAlongScore(state: TapAlongState): number {
  const isJudged = getTurnPhase(state.beat) === 'judged';
  return state.earlierScore + (isJudged ? judgeTurn(state).points : 0);
}

export function startNextTurn(
  state: TapAlongState,
  random: RandomSource,
): TapAlongState {
  const level = Math.min(
    state.level + (isTurnPassed(state) ? 1 : 0),
    RHYTHMS_BY_LEVEL.length - 1,
  );
  const rhythms = getItemAt(RHYTHMS_BY_LEVEL, level).filter(
    rhythm => rhythm !== state.rhythm,
  );
  return restartTurn({
    ...state,
    turnIndex: state.turnIndex + 1,
    level,
    rhythm: pickItem(random, rhythms),
    earlierScore: calculateTapAlongScore(state),
  });
}
