import {playTimedRound, simulateRounds} from '../../test/gamePlayers';
import {createSeededRandom} from '../../test/seededRandom';
import {CHARACTER_KEYS} from '../characters';
import {getCharacterMidi} from '../music/pitch';
import {pickItem} from '../random';
import {calculateMedian} from '../statistics';
import {
  advanceFindKey,
  applyFindKeyPress,
  calculateLabelOpacity,
  startFindKey,
} from './findKey';

const WHITE_KEYS = CHARACTER_KEYS.map(getCharacterMidi);
const WRONG_KEY = 61;

function pressKey(midi, delayMs) {
  return {
    delayMs,
    apply: (state, nowMs) => applyFindKeyPress(state, midi, nowMs),
  };
}

/** Answers each call, and follows the lit key after a miss. */
function createPlayer(chooseKey, delayMs) {
  return (state, random) => {
    if (state.phase === 'calling') {
      return pressKey(chooseKey(state, random), delayMs);
    }
    return state.phase === 'correcting'
      ? pressKey(getCharacterMidi(state.caller), Math.min(delayMs, 1000))
      : null;
  };
}

function createAttentivePlayer(accuracy, delayMs) {
  return createPlayer(
    (state, random) =>
      random() < accuracy ? getCharacterMidi(state.caller) : WRONG_KEY,
    delayMs,
  );
}

function simulateScores(player) {
  return simulateRounds(
    random =>
      playTimedRound(startFindKey, advanceFindKey, player, random)
        .foundCharacters.length,
  );
}

const FIRST_CALL = startFindKey(createSeededRandom(1));
const CALLED_KEY = getCharacterMidi(FIRST_CALL.caller);

it.each([-24, 0, 12])('scores the called key %i semitones away', semitones => {
  expect(
    applyFindKeyPress(FIRST_CALL, CALLED_KEY + semitones, 0).foundCharacters,
  ).toEqual([FIRST_CALL.caller]);
});

it('gives no point after a wrong key', () => {
  const missed = applyFindKeyPress(FIRST_CALL, WRONG_KEY, 0);
  expect(applyFindKeyPress(missed, CALLED_KEY, 500)).toMatchObject({
    phase: 'corrected',
    foundCharacters: [],
  });
});

it('still gives the point after the hint for a slow child', () => {
  const hinted = advanceFindKey(FIRST_CALL, 6000, Math.random);
  expect(
    applyFindKeyPress(hinted, CALLED_KEY, 8000).foundCharacters,
  ).toHaveLength(1);
});

it('delays the next call until the keys are silent', () => {
  const found = applyFindKeyPress(FIRST_CALL, CALLED_KEY, 0);
  expect(applyFindKeyPress(found, CALLED_KEY, 900)).toMatchObject({
    deadlineMs: found.deadlineMs + 900,
    foundCharacters: found.foundCharacters,
  });
});

describe('the callers of a perfect round', () => {
  const callers = playTimedRound(
    startFindKey,
    advanceFindKey,
    createAttentivePlayer(1, 300),
    createSeededRandom(1),
  ).foundCharacters;

  it('grow from the first three characters to all seven', () => {
    expect(['do', 're', 'mi']).toContain(callers[0]);
    expect(new Set(callers).size).toBe(7);
  });

  it('never call twice in a row', () => {
    expect(
      callers.filter((caller, index) => caller === callers[index - 1]),
    ).toEqual([]);
  });
});

it('fades the labels as the score rises', () => {
  expect([0, 5, 9, 12, 30].map(calculateLabelOpacity)).toEqual([
    1,
    1,
    3 / 7,
    0,
    0,
  ]);
});

it.each([
  [
    'pressing random keys rapidly',
    (_, random) => pressKey(pickItem(random, WHITE_KEYS), 120),
  ],
  ['pressing one key without a pause', () => pressKey(60, 500)],
  [
    'guessing at once',
    createPlayer((_, random) => pickItem(random, WHITE_KEYS), 300),
  ],
])('never lets %s beat a typical round of a slow child', (_, player) => {
  const attentiveScores = simulateScores(createAttentivePlayer(0.85, 3000));
  expect(Math.max(...simulateScores(player))).toBeLessThanOrEqual(
    calculateMedian(attentiveScores),
  );
});
