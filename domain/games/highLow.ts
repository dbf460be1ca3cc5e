import {getItemAt} from '../getItemAt';
import {pickInteger, pickItem, type RandomSource} from '../random';
import {clamp} from '../statistics';

export const DIRECTIONS = ['high', 'low'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** From the first note's onset to the second's. */
export const NOTE_SPACING_MS = 750;
const MAX_POINTS_PER_ANSWER = 3;
const INTERVAL_SEMITONES_BY_LEVEL = [19, 16, 12, 12, 9, 7, 7, 5, 4, 3, 2, 2, 1];
/** G3 to C6, which a phone's speaker reproduces. */
const NOTE_RANGE = {lowestMidi: 55, highestMidi: 84};

const PHASE_DURATIONS_MS = {
  firstNote: NOTE_SPACING_MS,
  choosing: null,
  /** A choice came before the second note. */
  interrupted: 2000,
  correct: 1200,
  /** Long enough to say the answer and play the notes again. */
  incorrect: 3600,
};

type HighLowPhase = keyof typeof PHASE_DURATIONS_MS;

export interface NotePair {
  readonly firstMidi: number;
  readonly secondMidi: number;
}

export interface HighLowState {
  readonly phase: HighLowPhase;
  /** Round time at which to call `advanceHighLow`; null while only a choice ends the phase. */
  readonly deadlineMs: number | null;
  readonly questionIndex: number;
  readonly notes: NotePair;
  readonly level: number;
  /** Points of the latest answer: 1, 2, then 3 for consecutive correct answers. */
  readonly streakPoints: number;
  readonly score: number;
}

export function getDirection({firstMidi, secondMidi}: NotePair): Direction {
  return secondMidi > firstMidi ? 'high' : 'low';
}

function pickNotes(random: RandomSource, level: number): NotePair {
  const semitones = getItemAt(INTERVAL_SEMITONES_BY_LEVEL, level);
  const {lowestMidi, highestMidi} = NOTE_RANGE;
  const lowerMidi = pickInteger(random, lowestMidi, highestMidi - semitones);
  const upperMidi = lowerMidi + semitones;
  return pickItem(random, DIRECTIONS) === 'high'
    ? {firstMidi: lowerMidi, secondMidi: upperMidi}
    : {firstMidi: upperMidi, secondMidi: lowerMidi};
}

function enterPhase(
  state: HighLowState,
  phase: HighLowPhase,
  nowMs: number,
): HighLowState {
  const durationMs = PHASE_DURATIONS_MS[phase];
  const deadlineMs = durationMs === null ? null : nowMs + durationMs;
  return {...state, phase, deadlineMs};
}

export function startHighLow(random: RandomSource): HighLowState {
  return {
    phase: 'firstNote',
    deadlineMs: PHASE_DURATIONS_MS.firstNote,
    questionIndex: 0,
    notes: pickNotes(random, 0),
    level: 0,
    streakPoints: 0,
    score: 0,
  };
}

export function applyHighLowChoice(
  state: HighLowState,
  direction: Direction,
  nowMs: number,
): HighLowState {
  if (state.phase === 'firstNote' || state.phase === 'interrupted') {
    return enterPhase(state, 'interrupted', nowMs);
  }
  if (state.phase !== 'choosing') {
    return state;
  }
  const isCorrect = direction === getDirection(state.notes);
  const streakPoints = isCorrect
    ? Math.min(state.streakPoints + 1, MAX_POINTS_PER_ANSWER)
    : 0;
  const level = clamp(
    state.level + (isCorrect ? 1 : -1),
    0,
    INTERVAL_SEMITONES_BY_LEVEL.length - 1,
  );
  return enterPhase(
    {...state, level, streakPoints, score: state.score + streakPoints},
    isCorrect ? 'correct' : 'incorrect',
    nowMs,
  );
}

export function advanceHighLow(
  state: HighLowState,
  nowMs: number,
  random: RandomSource,
): HighLowState {
  if (state.phase === 'firstNote') {
    return enterPhase(state, 'choosing', nowMs);
  }
  const nextState = {
    ...state,
    questionIndex: state.questionIndex + 1,
    notes: pickNotes(random, state.level),
  };
  return enterPhase(nextState, 'firstNote', nowMs);
}
