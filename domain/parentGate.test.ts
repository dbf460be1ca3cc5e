import fc from 'fast-check';
import {createSeededRandom} from '../test/seededRandom';
import {
  createGateQuestion,
  GATE_BLOCK_MS,
  getRemainingBlockMs,
  OPEN_GATE_STATE,
  recordWrongAnswer,
} from './parentGate';

const NOW = Date.UTC(2027, 0, 11);

function answerWrongly(answerCount: number) {
  return Array.from({length: answerCount}).reduce(
    (state: typeof OPEN_GATE_STATE) => recordWrongAnswer(state, NOW),
    OPEN_GATE_STATE,
  );
}

describe('createGateQuestion', () => {
  const random = createSeededRandom(1);
  const questions = Array.from({length: 200}, () => createGateQuestion(random));

  it('offers four distinct choices, one of which is the product', () => {
    for (const {factors, answer, choices} of questions) {
      expect(answer).toBe(factors[0] * factors[1]);
      expect(choices).toContain(answer);
      expect(new Set(choices).size).toBe(4);
    }
  });

  it('puts the answer at every index', () => {
    const indices = questions.map(({answer, choices}) =>
      choices.indexOf(answer),
    );
    expect(new Set(indices)).toEqual(new Set([0, 1, 2, 3]));
  });
});

describe('getRemainingBlockMs', () => {
  it.each([
    [2, 0],
    [3, 30_000],
    [5, 0],
    [6, 30_000],
  ])('after %i wrong answers returns %i', (answerCount, expectedMs) => {
    expect(getRemainingBlockMs(answerWrongly(answerCount), NOW)).toBe(
      expectedMs,
    );
  });

  it('ends the block after exactly 30 seconds', () => {
    expect(getRemainingBlockMs(answerWrongly(3), NOW + 29_999)).toBe(1);
    expect(getRemainingBlockMs(answerWrongly(3), NOW + 30_000)).toBe(0);
  });

  it('stays within 0 and 30 seconds for any clock reading', () => {
    fc.assert(
      fc.property(fc.integer(), offsetMs => {
        const remainingMs = getRemainingBlockMs(
          answerWrongly(3),
          NOW + offsetMs,
        );
        expect(remainingMs).toBeGreaterThanOrEqual(0);
        expect(remainingMs).toBeLessThanOrEqual(GATE_BLOCK_MS);
      }),
      {seed: 1},
    );
  });
});
