import {
  BAO_AN_ID,
  createTestStore,
  launchStore,
  LEO_ID,
  listProfileKeys,
  NEW_CHILD,
  restartStore,
  STORED_DATA,
} from '../../test/storeDriver';

jest.useFakeTimers();

it("stores a new profile with the default goal and the family's latest input", () => {
  const store = createTestStore();
  store.getState().createProfile(NEW_CHILD);
  expect(restartStore(store).getState().profiles[2]).toMatchObject({
    ...NEW_CHILD,
    dailyGoalMinutes: 10,
    inputPreference: 'midi',
  });
});

it('refuses a fifth profile', () => {
  const {getState} = createTestStore();
  getState().createProfile(NEW_CHILD);
  getState().createProfile(NEW_CHILD);
  expect(getState().createProfile(NEW_CHILD)).toBeNull();
  expect(getState().profiles).toHaveLength(4);
});

it('keeps the order of the profiles after an edit', () => {
  const store = createTestStore();
  store.getState().updateProfile(BAO_AN_ID, {name: 'An'});
  expect(restartStore(store).getProfileNames()).toEqual(['An', 'Leo']);
});

it('refuses to update a deleted profile', () => {
  const {getState} = createTestStore();
  getState().deleteProfile(LEO_ID);
  expect(() => getState().updateProfile(LEO_ID, {name: 'Leon'})).toThrow(
    LEO_ID,
  );
});

it.each([
  ['active', LEO_ID, 'mic'],
  ['other', BAO_AN_ID, null],
])(
  'switches the current input only for the active child: %s',
  (_, profileId, expectedKind) => {
    const {getState} = createTestStore();
    getState().selectProfile(LEO_ID);
    getState().setInputPreference(profileId, 'mic');
    expect(getState().selectedInputKind).toBe(expectedKind);
  },
);

it('removes the unreadable copies of a deleted profile', () => {
  const {getState, keyValueStore} = createTestStore({
    ...STORED_DATA,
    [`profile/${LEO_ID}/details`]: '{',
  });
  getState().deleteProfile(LEO_ID);
  expect(listProfileKeys(keyValueStore, LEO_ID)).toEqual([]);
});

it.each([
  ['active', LEO_ID, null],
  ['other', BAO_AN_ID, LEO_ID],
])('deselects a deleted profile only: %s', (_, profileId, expectedActiveId) => {
  const {getState} = createTestStore();
  getState().selectProfile(LEO_ID);
  getState().deleteProfile(profileId);
  expect(getState().activeProfileId).toBe(expectedActiveId);
});

it('launches without listing the stored keys', () => {
  const {keyValueStore} = createTestStore();
  const getAllKeys = jest.spyOn(keyValueStore, 'getAllKeys');
  launchStore(keyValueStore);
  expect(getAllKeys).not.toHaveBeenCalled();
});
