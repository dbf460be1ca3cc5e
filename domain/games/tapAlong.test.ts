import {simulateRounds} from '../../test/gamePlayers';
import {createSeededRandom} from '../../test/seededRandom';
import {calculateMedian} from '../statistics';
import {judgeTaps} from './judgeTaps';
import {
  applyTap,
  BEAT_MS,
  calculateTapAlongScore,
  getTurnTimeMs,
  PHASE_START_BEATS,
  startNextTurn,
  startTapAlong,
} from './tapAlong';

const TURN_COUNT = 6;
const TAPPING_START_MS = getTurnTimeMs(PHASE_START_BEATS.tapping);
const ONSETS_MS = [0, 625, 1250];

/** `listTaps` returns times relative to the tapping measure. Returns each judged turn. */
function playTurns(listTaps, random) {
  const turns = [];
  let state = startTapAlong(random);
  while (turns.length < TURN_COUNT) {
    const tapped = listTaps(state.rhythm, random).reduce(
      (current, tapMs) => applyTap(current, TAPPING_START_MS + tapMs),
      state,
    );
    turns.push({...tapped, beat: PHASE_START_BEATS.judged});
    state = startNextTurn(turns.at(-1), random);
  }
  return turns;
}

function simulateScores(listTaps) {
  return simulateRounds(random =>
    calculateTapAlongScore(playTurns(listTaps, random).at(-1)),
  );
}

function createAttentivePlayer(maxErrorMs, delayMs = 0) {
  return (rhythm, random) =>
    rhythm.map(
      beat => beat * BEAT_MS + delayMs + (2 * random() - 1) * maxErrorMs,
    );
}

function createSteadyTapper(intervalMs) {
  return (_, random) => {
    const firstTapMs = -1000 - random() * intervalMs;
    return Array.from(
      {length: 50},
      (__, index) => firstTapMs + index * intervalMs,
    );
  };
}

it('gives a point for each onset and 2 more for a perfect rhythm', () => {
  expect(judgeTaps(ONSETS_MS, [-120, 750, 1250]).points).toBe(5);
});

it('marks the onset that was missed', () => {
  expect(judgeTaps(ONSETS_MS, [0, 1250])).toEqual({
    hits: [true, false, true],
    points: 2,
  });
});

it('takes 2 points for each surplus tap, down to 0', () => {
  expect(
    [[1900], [1900, 2200]].map(
      surplus => judgeTaps(ONSETS_MS, [...ONSETS_MS, ...surplus]).points,
    ),
  ).toEqual([1, 0]);
});

it('gives nothing for silence', () => {
  expect(Math.max(...simulateScores(() => []))).toBe(0);
});

it('counts a chord as one tap', () => {
  const [turn] = playTurns(() => [0, 15, 40], createSeededRandom(1));
  expect(turn.tapTimesMs).toEqual([0]);
});

it('ignores taps on the count-in', () => {
  const [turn] = playTurns(() => [-1875, -1250, -625], createSeededRandom(1));
  expect(turn.tapTimesMs).toEqual([]);
});

function listLevels(player) {
  return playTurns(player, createSeededRandom(1)).map(turn => turn.level);
}

it('raises the level after a passed turn', () => {
  expect(listLevels(createAttentivePlayer(0))).toEqual([0, 1, 2, 3, 4, 4]);
});

it('keeps the level after a failed turn', () => {
  expect(listLevels(() => [0])).toEqual([0, 0, 0, 0, 0, 0]);
});

it.each([50, 150, 217, 300])(
  'costs nothing for a constant delay of %i ms',
  delayMs => {
    expect(simulateScores(createAttentivePlayer(140, delayMs))).toEqual(
      simulateScores(createAttentivePlayer(140)),
    );
  },
);

it.each([
  ['tapping rapidly', createSteadyTapper(120)],
  ['tapping every half beat', createSteadyTapper(BEAT_MS / 2)],
  ['tapping every beat', createSteadyTapper(BEAT_MS)],
  ['tapping slowly without a pause', createSteadyTapper(800)],
  [
    'tapping at random times',
    (rhythm, random) => rhythm.map(() => random() * 4 * BEAT_MS),
  ],
])(
  'scores %s, at its maximum, below a typical round of an unsteady child',
  (_, player) => {
    expect(Math.max(...simulateScores(player))).toBeLessThan(
      calculateMedian(simulateScores(createAttentivePlayer(200))),
    );
  },
);
