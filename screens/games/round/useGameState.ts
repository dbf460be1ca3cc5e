import {useState} from 'react';
import {ROUND_DURATION_MS} from '../../../domain/games/round';
import type {RandomSource} from '../../../domain/random';
import {useServices} from '../../../services/ServicesContext';
import {useRoundDeadline, type Round} from './useRound';

/**
 * Runs rules whose phases end at `deadlineMs`, until the round's time is up. Returns the state
 * and the function that applies an input to it.
 */
export function useGameState<State extends {deadlineMs: number | null}>(
  round: Round,
  start: (random: RandomSource) => State,
  advance: (state: State, nowMs: number, random: RandomSource) => State,
) {
  const {random} = useServices();
  const [state, setState] = useState(() => start(random));

  useRoundDeadline(round, ROUND_DURATION_MS, round.end);
  useRoundDeadline(round, state.deadlineMs, nowMs => {
    const nextState = advance(state, nowMs, random);
    // An input that has not rendered yet has replaced this deadline.
    setState(current => (current === state ? nextState : current));
  });

  function applyInput(update: (current: State, nowMs: number) => State) {
    if (round.isRunning) {
      const nowMs = round.getElapsedMs();
      round.registerInput();
      setState(current => update(current, nowMs));
    }
  }

  return [state, applyInput] as const;
}
