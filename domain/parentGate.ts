import {pickItem, shuffleItems, type RandomSource} from './random';

export const GATE_BLOCK_MS = 30_000;
const WRONG_ANSWER_LIMIT = 3;
const CHOICE_COUNT = 4;

const GATE_FACTORS = [6, 7, 8, 9] as const;
type GateFactor = (typeof GATE_FACTORS)[number];

export interface GateQuestion {
  readonly factors: readonly [GateFactor, GateFactor];
  readonly answer: number;
  readonly choices: readonly number[];
}

export interface GateState {
  readonly wrongAnswerCount: number;
  /** Epoch milliseconds. */
  readonly blockedAt: number | null;
}

export const OPEN_GATE_STATE: GateState = {
  wrongAnswerCount: 0,
  blockedAt: null,
};

export function createGateQuestion(random: RandomSource): GateQuestion {
  const factors = [
    pickItem(random, GATE_FACTORS),
    pickItem(random, GATE_FACTORS),
  ] as const;
  const answer = factors[0] * factors[1];
  // Other products of the same tables, so that the answer is not recognisable by its size.
  const products = new Set(
    GATE_FACTORS.flatMap(first => GATE_FACTORS.map(second => first * second)),
  );
  products.delete(answer);
  const wrongChoices = shuffleItems(random, [...products]).slice(
    0,
    CHOICE_COUNT - 1,
  );
  return {
    factors,
    answer,
    choices: shuffleItems(random, [answer, ...wrongChoices]),
  };
}

export function recordWrongAnswer(state: GateState, now: number): GateState {
  const wrongAnswerCount = state.wrongAnswerCount + 1;
  return wrongAnswerCount < WRONG_ANSWER_LIMIT
    ? {wrongAnswerCount, blockedAt: null}
    : {wrongAnswerCount: 0, blockedAt: now};
}

/** A clock that was set back to before the block ends it, so the parent is never locked out. */
export function getRemainingBlockMs(
  {blockedAt}: GateState,
  now: number,
): number {
  if (blockedAt === null || now < blockedAt) {
    return 0;
  }
  return Math.max(0, blockedAt + GATE_BLOCK_MS - now);
}
