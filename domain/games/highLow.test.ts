import {playTimedRound, simulateRounds} from '../../test/gamePlayers';
import {createSeededRandom} from '../../test/seededRandom';
import {pickItem} from '../random';
import {calculateMedian} from '../statistics';
import {
  advanceHighLow,
  applyHighLowChoice,
  DIRECTIONS,
  getDirection,
  startHighLow,
} from './highLow';

function getChoice({notes}, isCorrect) {
  return DIRECTIONS.find(
    direction => (direction === getDirection(notes)) === isCorrect,
  );
}

function chooseDirection(direction, delayMs) {
  return {
    delayMs,
    apply: (state, nowMs) => applyHighLowChoice(state, direction, nowMs),
  };
}

function createListener(accuracy, delayMs) {
  return (state, random) =>
    state.phase === 'choosing'
      ? chooseDirection(getChoice(state, random() < accuracy), delayMs)
      : null;
}

function simulateScores(player) {
  return simulateRounds(
    random =>
      playTimedRound(startHighLow, advanceHighLow, player, random).score,
  );
}

/** Returns the state after each answer. */
function answerQuestions(correctness) {
  const random = createSeededRandom(1);
  let state = startHighLow(random);
  return correctness.map(isCorrect => {
    const answered = applyHighLowChoice(
      advanceHighLow(state, 0, random),
      getChoice(state, isCorrect),
      0,
    );
    state = advanceHighLow(answered, 0, random);
    return answered;
  });
}

const getInterval = ({notes}) => Math.abs(notes.secondMidi - notes.firstMidi);

it('gives 1, 2, then 3 points in a streak, and takes none away', () => {
  expect(
    answerQuestions([true, true, true, true, false, true]).map(
      state => state.score,
    ),
  ).toEqual([1, 3, 6, 9, 9, 10]);
});

it('narrows the interval to a semitone', () => {
  expect(answerQuestions(Array(14).fill(true)).map(getInterval)).toEqual([
    19, 16, 12, 12, 9, 7, 7, 5, 4, 3, 2, 2, 1, 1,
  ]);
});

it('widens the interval after a wrong answer', () => {
  expect(answerQuestions([true, false, false, true]).map(getInterval)).toEqual([
    19, 16, 19, 19,
  ]);
});

it('does not score a choice made before the second note', () => {
  const state = startHighLow(createSeededRandom(1));
  expect(applyHighLowChoice(state, getChoice(state, true), 100)).toMatchObject({
    phase: 'interrupted',
    score: 0,
  });
});

it('counts a double tap once', () => {
  const [answered] = answerQuestions([true]);
  expect(applyHighLowChoice(answered, getChoice(answered, true), 100)).toBe(
    answered,
  );
});

it.each([120, 400, 700])('gives nothing for a tap every %i ms', intervalMs => {
  const scores = simulateScores((_, random) =>
    chooseDirection(pickItem(random, DIRECTIONS), intervalMs),
  );
  expect(Math.max(...scores)).toBe(0);
});

describe('guessing as soon as the second note sounds', () => {
  const guessedScores = simulateScores(createListener(0.5, 200));

  it('scores less than half as much as a slow child who makes mistakes', () => {
    expect(calculateMedian(guessedScores)).toBeLessThan(
      calculateMedian(simulateScores(createListener(0.9, 1500))) / 2,
    );
  });

  it('never beats a slow child who hears every pair', () => {
    expect(Math.max(...guessedScores)).toBeLessThan(
      Math.min(...simulateScores(createListener(1, 1500))),
    );
  });
});
