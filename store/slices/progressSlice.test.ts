import {NO_ENTITLEMENT} from '../../domain/entitlement/entitlement';
import {
  BAO_AN_ID,
  createTestStore,
  LEO_ID,
  PASSED_ATTEMPT,
  restartStore,
} from '../../test/storeDriver';
import {NO_REWARDS} from './progressSlice';

jest.useFakeTimers();

const LIFETIME_PLAN = {active: true, productType: 'lifetime', expiresAt: null};

function selectLeo() {
  const store = createTestStore();
  store.getState().selectProfile(LEO_ID);
  return store;
}

it("awards a lesson's sticker on the first pass only", () => {
  const {recordLessonAttempt} = selectLeo().getState();
  const attempts = [
    {starCount: 0, durationMs: 1},
    PASSED_ATTEMPT,
    PASSED_ATTEMPT,
  ];
  expect(
    attempts.map(attempt => recordLessonAttempt(4, attempt).stickerId),
  ).toEqual([null, 2, null]);
});

it('reports a completed land once, at its last missing lesson', () => {
  const {recordLessonAttempt} = selectLeo().getState();
  const lessonIds = [...Array.from({length: 30}, (_, index) => index + 1), 30];
  const completedLandIds = lessonIds.map(
    lessonId => recordLessonAttempt(lessonId, PASSED_ATTEMPT).completedLandId,
  );
  expect(completedLandIds).toEqual([...Array(29).fill(null), 1, null]);
});

describe('a paid lesson that is passed during a lapse', () => {
  function passDuringLapse() {
    const {getState} = selectLeo();
    getState().applyEntitlement(NO_ENTITLEMENT);
    return {
      getState,
      rewards: getState().recordLessonAttempt(31, PASSED_ATTEMPT),
    };
  }

  it('awards no sticker', () => {
    expect(passDuringLapse().rewards).toEqual(NO_REWARDS);
  });

  it('awards its sticker when the plan returns', () => {
    const {getState} = passDuringLapse();
    getState().applyEntitlement(LIFETIME_PLAN);
    expect(getState().progress.lesson[31].stickerAwardedAt).not.toBeNull();
  });

  it('awards its sticker to a child who was not active when the plan returned', () => {
    const {getState} = passDuringLapse();
    getState().selectProfile(BAO_AN_ID);
    getState().applyEntitlement(LIFETIME_PLAN);
    getState().selectProfile(LEO_ID);
    expect(getState().progress.lesson[31].stickerAwardedAt).not.toBeNull();
  });
});

it('stores a song apart from the lesson with the same id', () => {
  const store = selectLeo();
  store.getState().recordSongAttempt(1, PASSED_ATTEMPT);
  expect(restartStore(store).getState().readProgress(LEO_ID)).toMatchObject({
    song: {1: {bestStars: 3}},
    lesson: {1: {bestStars: 2}},
  });
});

it('stores a badge without changing the stars', () => {
  const store = selectLeo();
  store.getState().awardBadge({kind: 'lesson', id: 1}, 'reading');
  expect(
    restartStore(store).getState().readProgress(LEO_ID).lesson[1],
  ).toMatchObject({
    bestStars: 2,
    badges: ['reading'],
  });
});

it('refuses an attempt before a profile is picked', () => {
  const {recordLessonAttempt} = createTestStore().getState();
  expect(() => recordLessonAttempt(1, PASSED_ATTEMPT)).toThrow(
    'activeProfileId',
  );
});
