import {ROUND_DURATION_MS} from '../domain/games/round';
import type {RandomSource} from '../domain/random';
import {createSeededRandom} from './seededRandom';

const SIMULATED_ROUND_COUNT = 200;

/** Returns the score of one round for each seed. */
export function simulateRounds(
  playRound: (random: RandomSource) => number,
): number[] {
  return Array.from({length: SIMULATED_ROUND_COUNT}, (_, seed) =>
    playRound(createSeededRandom(seed)),
  );
}

/** Returns a player's next input, or null to wait for the state's deadline. */
export type Player<State> = (
  state: State,
  random: RandomSource,
) => {delayMs: number; apply(state: State, nowMs: number): State} | null;

/** Plays a round of a game whose phases end at `deadlineMs`, and returns its last state. */
export function playTimedRound<State extends {deadlineMs: number | null}>(
  start: (random: RandomSource) => State,
  advance: (state: State, nowMs: number, random: RandomSource) => State,
  player: Player<State>,
  random: RandomSource,
): State {
  let state = start(random);
  let nowMs = 0;
  let pendingInput: ReturnType<Player<State>> = null;
  let inputMs = Infinity;
  for (;;) {
    if (!pendingInput) {
      pendingInput = player(state, random);
      inputMs = nowMs + (pendingInput?.delayMs ?? Infinity);
    }
    nowMs = Math.min(inputMs, state.deadlineMs ?? Infinity);
    if (nowMs >= ROUND_DURATION_MS) {
      return state;
    }
    if (pendingInput && nowMs === inputMs) {
      state = pendingInput.apply(state, nowMs);
      pendingInput = null;
    } else {
      state = advance(state, nowMs, random);
    }
  }
}
