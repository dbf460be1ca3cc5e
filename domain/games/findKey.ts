import {CHARACTER_KEYS, type CharacterKey} from '../characters';
import {getCharacterMidi, SEMITONES_PER_OCTAVE} from '../music/pitch';
import {pickItem, type RandomSource} from '../random';
import {clamp} from '../statistics';

const HINT_DELAY_MS = 6000;
/** The silence that must follow the right key before the next call. */
const SILENCE_MS = {found: 1100, corrected: 2000};
const FIRST_CALLER_COUNT = 3;
const LABEL_FADE_SCORES = {start: 5, end: 12};

/** 'hinting' follows a wait and still scores; 'correcting' follows a wrong key and does not. */
type FindKeyPhase =
  'calling' | 'hinting' | 'correcting' | 'found' | 'corrected';

export interface FindKeyState {
  readonly phase: FindKeyPhase;
  /** Round time at which to call `advanceFindKey`; null while only a key ends the phase. */
  readonly deadlineMs: number | null;
  readonly callIndex: number;
  readonly caller: CharacterKey;
  /** One for each point. */
  readonly foundCharacters: readonly CharacterKey[];
  /** Presses since the right key. */
  readonly extraPressCount: number;
}

function pickCaller(
  random: RandomSource,
  score: number,
  previousCaller?: CharacterKey,
): CharacterKey {
  const callers = CHARACTER_KEYS.slice(0, FIRST_CALLER_COUNT + score);
  return pickItem(
    random,
    callers.filter(caller => caller !== previousCaller),
  );
}

export function startFindKey(random: RandomSource): FindKeyState {
  return {
    phase: 'calling',
    deadlineMs: HINT_DELAY_MS,
    callIndex: 0,
    caller: pickCaller(random, 0),
    foundCharacters: [],
    extraPressCount: 0,
  };
}

/** The caller's key counts in any octave. */
export function applyFindKeyPress(
  state: FindKeyState,
  midi: number,
  nowMs: number,
): FindKeyState {
  const {phase, caller} = state;
  if (phase === 'found' || phase === 'corrected') {
    return {
      ...state,
      deadlineMs: nowMs + SILENCE_MS[phase],
      extraPressCount: state.extraPressCount + 1,
    };
  }
  if ((midi - getCharacterMidi(caller)) % SEMITONES_PER_OCTAVE !== 0) {
    return {...state, phase: 'correcting', deadlineMs: null};
  }
  if (phase === 'correcting') {
    const deadlineMs = nowMs + SILENCE_MS.corrected;
    return {...state, phase: 'corrected', deadlineMs};
  }
  return {
    ...state,
    phase: 'found',
    deadlineMs: nowMs + SILENCE_MS.found,
    foundCharacters: [...state.foundCharacters, caller],
  };
}

export function advanceFindKey(
  state: FindKeyState,
  nowMs: number,
  random: RandomSource,
): FindKeyState {
  if (state.phase === 'calling') {
    return {...state, phase: 'hinting', deadlineMs: null};
  }
  return {
    ...state,
    phase: 'calling',
    deadlineMs: nowMs + HINT_DELAY_MS,
    callIndex: state.callIndex + 1,
    caller: pickCaller(random, state.foundCharacters.length, state.caller),
    extraPressCount: 0,
  };
}

export function calculateLabelOpacity(score: number): number {
  const {start, end} = LABEL_FADE_SCORES;
  return clamp((end - score) / (end - start), 0, 1);
}
