import {
  BAO_AN_ID,
  createTestStore,
  LEO_ID,
  restartStore,
} from '../../test/storeDriver';

jest.useFakeTimers();

function restartAfter(operation) {
  const store = createTestStore();
  store.getState().selectProfile(BAO_AN_ID);
  operation(store.getState());
  const {getState} = restartStore(store);
  getState().selectProfile(BAO_AN_ID);
  return getState();
}

it('carries nothing of one child over to the next', () => {
  const {getState} = createTestStore();
  getState().selectProfile(BAO_AN_ID);
  getState().selectInputKind('mic');
  getState().selectProfile(LEO_ID);
  const {selectedInputKind, bestScores, introductions, today, progress} =
    getState();
  expect({
    selectedInputKind,
    bestScores,
    introductions,
    today,
    songs: progress.song,
  }).toEqual({
    selectedInputKind: null,
    bestScores: {},
    introductions: [],
    today: {activeSeconds: 0, isCelebrated: false},
    songs: {},
  });
});

it('stores a game score only when it is the best', () => {
  const {bestScores} = restartAfter(({recordGameScore}) => {
    recordGameScore('findKey', 3);
    recordGameScore('highLow', 12);
  });
  expect(bestScores).toEqual({findKey: 14, highLow: 12, tapAlong: 21});
});

it('stores each introduction once', () => {
  const {introductions} = restartAfter(({recordIntroduction}) => {
    recordIntroduction('findKey');
    recordIntroduction('reading');
  });
  expect(introductions).toEqual(['findKey', 'inTime', 'reading']);
});
