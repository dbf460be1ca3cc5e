import {createFakeKeyValueStore} from '../test/keyValueStore.fake';
import {PASSED_PROGRESS} from '../test/progressBuilders';
import {
  BAO_AN_ID,
  createTestStore,
  launchStore,
  LEO_ID,
  listProfileKeys,
  NEW_CHILD,
  PASSED_ATTEMPT,
  readAllRecords,
  restartStore,
  STORED_DATA,
} from '../test/storeDriver';

jest.useFakeTimers();

/**
 * Launches on `entries` and runs `operation`, killed after 0, 1, 2... writes until it completes.
 * Returns the next launch after each run.
 */
async function restartAfterEachKill(entries, operation = () => {}) {
  const restartedStores = [];
  for (let writeCount = 0; ; writeCount += 1) {
    const keyValueStore = createFakeKeyValueStore(entries);
    keyValueStore.limitWrites(writeCount);
    const store = launchStore(keyValueStore);
    operation(store.getState());
    await jest.advanceTimersByTimeAsync(0);
    restartedStores.push(restartStore(store));
    if (!store.getState().hasUnsavedWrites) {
      return restartedStores;
    }
  }
}

/** Returns the distinct results of `describeStore`, in the order in which they first occur. */
function listOutcomes(stores, describeStore) {
  return [
    ...new Set(stores.map(store => JSON.stringify(describeStore(store)))),
  ].map(json => JSON.parse(json));
}

function describeProfiles({getProfileNames, keyValueStore}) {
  const keys = keyValueStore.getAllKeys();
  return {
    names: getProfileNames(),
    keyCount: keys.filter(key => key.startsWith('profile/')).length,
  };
}

const BOTH_PROFILES = {names: ['Bảo An', 'Leo'], keyCount: 12};
const ONLY_LEO = {names: ['Leo'], keyCount: 2};

it('finishes an interrupted first launch', async () => {
  const stores = await restartAfterEachKill({});
  expect(
    listOutcomes(stores, store => store.keyValueStore.getEntries()),
  ).toEqual([createTestStore({}).keyValueStore.getEntries()]);
});

it('creates a profile wholly or leaves no trace of it', async () => {
  const stores = await restartAfterEachKill(STORED_DATA, actions =>
    actions.createProfile(NEW_CHILD),
  );
  expect(listOutcomes(stores, describeProfiles)).toEqual([
    BOTH_PROFILES,
    {names: ['Bảo An', 'Leo', 'Mai'], keyCount: 13},
  ]);
});

it('deletes a profile wholly or not at all', async () => {
  const stores = await restartAfterEachKill(STORED_DATA, actions =>
    actions.deleteProfile(BAO_AN_ID),
  );
  expect(listOutcomes(stores, describeProfiles)).toEqual([
    BOTH_PROFILES,
    ONLY_LEO,
  ]);
});

it('finishes a deletion whose resumption is interrupted too', async () => {
  const index = {profileIds: [LEO_ID], deletedProfileIds: [BAO_AN_ID]};
  const stores = await restartAfterEachKill({
    ...STORED_DATA,
    'family/profileIndex': JSON.stringify(index),
  });
  expect(listOutcomes(stores, describeProfiles)).toEqual([ONLY_LEO]);
});

it('rebuilds an unreadable index whenever the rebuild is interrupted', async () => {
  const stores = await restartAfterEachKill({
    ...STORED_DATA,
    'family/profileIndex': '{',
  });
  expect(listOutcomes(stores, describeProfiles)).toEqual([BOTH_PROFILES]);
});

it('keeps and reports an unreadable record whenever its move is interrupted', async () => {
  const key = `profile/${LEO_ID}/lesson/1`;
  const stores = await restartAfterEachKill(
    {...STORED_DATA, [key]: '{'},
    actions => actions.selectProfile(LEO_ID),
  );
  await Promise.all(stores.map(readAllRecords));
  const outcomes = listOutcomes(stores, ({keyValueStore, getState}) => ({
    copy: keyValueStore.getString(`${key}/unreadable`),
    isReported: getState().unreadableRecordCount > 0,
  }));
  expect(outcomes).toEqual([{copy: '{', isReported: true}]);
});

it('never stores a pass without its date and sticker', async () => {
  const stores = await restartAfterEachKill(STORED_DATA, actions => {
    actions.selectProfile(LEO_ID);
    actions.recordLessonAttempt(4, PASSED_ATTEMPT);
  });
  const outcomes = listOutcomes(
    stores,
    ({getState}) => getState().readProgress(LEO_ID).lesson[4] ?? null,
  );
  expect(outcomes).toEqual([
    null,
    expect.objectContaining({
      bestStars: 3,
      firstPassedOn: '2027-01-11',
      stickerAwardedAt: expect.any(Number),
    }),
  ]);
});

it('awards all withheld stickers whenever the award is interrupted', async () => {
  const lessonIds = [31, 34, 37];
  const withheldEntries = lessonIds.map(id => [
    `profile/${LEO_ID}/lesson/${id}`,
    JSON.stringify(PASSED_PROGRESS),
  ]);
  const stores = await restartAfterEachKill(
    {...STORED_DATA, ...Object.fromEntries(withheldEntries)},
    actions => actions.selectProfile(LEO_ID),
  );
  const outcomes = listOutcomes(stores, ({getState}) => {
    getState().selectProfile(LEO_ID);
    return lessonIds.filter(
      id => getState().progress.lesson[id].stickerAwardedAt,
    );
  });
  expect(outcomes).toEqual([lessonIds]);
});

it("stores a child's input preference before the family's", async () => {
  const stores = await restartAfterEachKill(STORED_DATA, actions =>
    actions.setInputPreference(BAO_AN_ID, 'mic'),
  );
  const outcomes = listOutcomes(stores, ({getState}) => [
    getState().profiles[0].inputPreference,
    getState().settings.latestInputPreference,
  ]);
  expect(outcomes).toEqual([
    ['screen', 'midi'],
    ['mic', 'midi'],
    ['mic', 'mic'],
  ]);
});

describe('on a full disk', () => {
  function createFullStore() {
    const store = createTestStore();
    store.getState().selectProfile(LEO_ID);
    store.keyValueStore.setDiskFull(true);
    store.getState().recordLessonAttempt(2, PASSED_ATTEMPT);
    return store;
  }

  it('stores every change once there is space', () => {
    const store = createFullStore();
    store.getState().createProfile(NEW_CHILD);
    store.keyValueStore.setDiskFull(false);
    store.getState().retryWrites();
    const {getState, getProfileNames} = restartStore(store);
    expect(getProfileNames()).toEqual(['Bảo An', 'Leo', 'Mai']);
    expect(getState().readProgress(LEO_ID).lesson[2].bestStars).toBe(3);
  });

  it('leaves the saved records as they were', () => {
    expect(createFullStore().keyValueStore.getEntries()).toEqual(STORED_DATA);
  });

  it('frees the space of a deleted profile at once', () => {
    const {getState, keyValueStore} = createFullStore();
    getState().deleteProfile(BAO_AN_ID);
    expect(listProfileKeys(keyValueStore, BAO_AN_ID)).toEqual([]);
  });

  it('keeps a profile deleted after a restart with the disk still full', () => {
    const {getState, keyValueStore} = createFullStore();
    getState().deleteProfile(BAO_AN_ID);
    expect(describeProfiles(launchStore(keyValueStore))).toEqual(ONLY_LEO);
  });

  it("drops a deleted profile's unsaved writes", () => {
    const {getState, keyValueStore} = createFullStore();
    getState().deleteProfile(LEO_ID);
    keyValueStore.setDiskFull(false);
    getState().retryWrites();
    expect(listProfileKeys(keyValueStore, LEO_ID)).toEqual([]);
  });
});
