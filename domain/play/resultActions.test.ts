import {UNPLAYED_PROGRESS} from '../progress/pieceProgress';
import {getResultActions, listChallengeModes} from './resultActions';

const PASSED = {...UNPLAYED_PROGRESS, bestStars: 1};
const PASSAGE = {startBeat: 0, endBeat: 4};
const PASS = {
  kind: 'standard',
  hitCount: 8,
  missCount: 0,
  starCount: 3,
  hardPassage: null,
};
const FAILURE = {...PASS, missCount: 8, starCount: 0, hardPassage: PASSAGE};

function getActions(situation) {
  return getResultActions({
    outcome: PASS,
    failureStreak: 0,
    challengeModes: [],
    introductions: [],
    isRhythmStage: false,
    hasNewSticker: false,
    hasCompletedLand: false,
    ...situation,
  });
}

it.each([
  [2, []],
  [3, ['inTime']],
  [12, ['inTime', 'reading']],
])(
  'opens, after %i lessons, the modes %j',
  (passedLessonCount, expectedModes) => {
    expect(listChallengeModes(PASSED, passedLessonCount)).toEqual(
      expectedModes,
    );
  },
);

it('opens no mode on a piece that is not passed', () => {
  expect(listChallengeModes(UNPLAYED_PROGRESS, 100)).toEqual([]);
});

it('leads on after a pass', () => {
  expect(getActions({})).toEqual({
    primary: 'next',
    secondary: ['map', 'retry'],
    invited: null,
  });
});

it('suggests a retry after one failure', () => {
  expect(getActions({outcome: FAILURE, failureStreak: 1}).primary).toBe(
    'retry',
  );
});

it('suggests the hard part after two failures', () => {
  expect(getActions({outcome: FAILURE, failureStreak: 2}).primary).toBe(
    'hardPart',
  );
});

it('introduces one new mode at a time', () => {
  expect(getActions({challengeModes: ['inTime', 'reading']})).toMatchObject({
    secondary: ['map', 'retry', 'inTime'],
    invited: 'inTime',
  });
});

it('introduces no mode beside a new sticker', () => {
  expect(
    getActions({challengeModes: ['inTime'], hasNewSticker: true}).secondary,
  ).toEqual(['map', 'retry']);
});

it('offers a known mode without inviting it', () => {
  expect(
    getActions({challengeModes: ['inTime'], introductions: ['inTime']}),
  ).toMatchObject({secondary: ['map', 'retry', 'inTime'], invited: null});
});

it('invites playing in time after every pass in a rhythm stage', () => {
  expect(
    getActions({
      challengeModes: ['inTime'],
      introductions: ['inTime'],
      isRhythmStage: true,
      hasNewSticker: true,
    }).invited,
  ).toBe('inTime');
});

it('invites the hard part after a pass whose misses cluster', () => {
  expect(getActions({outcome: {...PASS, hardPassage: PASSAGE}}).invited).toBe(
    'hardPart',
  );
});

it('offers nothing but the celebration after the last lesson of a land', () => {
  expect(
    getActions({hasCompletedLand: true, challengeModes: ['inTime']}).secondary,
  ).toEqual([]);
});
