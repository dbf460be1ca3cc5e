import {
  BAO_AN_ID,
  createTestStore,
  LEO_ID,
  readAllRecords,
  restartStore,
  STORED_DATA,
} from '../test/storeDriver';

jest.useFakeTimers();

const DETAILS_KEY = `profile/${BAO_AN_ID}/details`;
const LESSON_KEY = `profile/${BAO_AN_ID}/lesson/1`;
const TRUNCATED_JSON = '{"bestSt';

async function openWithCorruptRecord(key, json = TRUNCATED_JSON) {
  const store = createTestStore({...STORED_DATA, [key]: json});
  return {...store, children: await readAllRecords(store)};
}

describe.each(Object.keys(STORED_DATA))('a corrupt %s', key => {
  it.each([TRUNCATED_JSON, 'true'])(
    'is kept under a separate key and changes no other record: %s',
    async json => {
      const {keyValueStore} = await openWithCorruptRecord(key, json);
      const otherEntries = Object.entries(STORED_DATA).filter(
        ([otherKey]) => otherKey !== key,
      );
      expect(keyValueStore.getEntries()).toMatchObject({
        ...Object.fromEntries(otherEntries),
        'family/unreadableCount': '1',
        [`${key}/unreadable`]: json,
      });
    },
  );

  it('is reported once, also after a restart', async () => {
    const store = await openWithCorruptRecord(key);
    const restartedStore = restartStore(store);
    await readAllRecords(restartedStore);
    expect(store.getState().unreadableRecordCount).toBe(1);
    expect(restartedStore.getState().unreadableRecordCount).toBe(1);
  });

  it('leaves the other lessons of both children reachable', async () => {
    const {children} = await openWithCorruptRecord(key);
    const loadedKeys = children.flatMap(({profile, progress}) =>
      Object.keys(progress.lesson).map(
        id => `profile/${profile.id}/lesson/${id}`,
      ),
    );
    expect(loadedKeys).toEqual(
      Object.keys(STORED_DATA).filter(
        otherKey => otherKey.includes('/lesson/') && otherKey !== key,
      ),
    );
  });
});

it('sets aside a record with one field out of range', async () => {
  const json = STORED_DATA[LESSON_KEY].replace(
    '"bestStars":3',
    '"bestStars":4',
  );
  const {keyValueStore} = await openWithCorruptRecord(LESSON_KEY, json);
  expect(keyValueStore.getString(`${LESSON_KEY}/unreadable`)).toBe(json);
});

it('keeps a profile whose only record is unreadable', async () => {
  const store = createTestStore({
    'family/profileIndex': STORED_DATA['family/profileIndex'],
    [DETAILS_KEY]: TRUNCATED_JSON,
    [`profile/${LEO_ID}/details`]: STORED_DATA[`profile/${LEO_ID}/details`],
  });
  expect(restartStore(store).getProfileNames()).toEqual(['?', 'Leo']);
});

it('lets the parent rename a profile whose details were unreadable', async () => {
  const store = await openWithCorruptRecord(DETAILS_KEY);
  store.getState().updateProfile(BAO_AN_ID, {name: 'An'});
  expect(restartStore(store).getProfileNames()).toEqual(['An', 'Leo']);
});

it('stops reporting after the parent acknowledges', async () => {
  const store = await openWithCorruptRecord(LESSON_KEY);
  store.getState().acknowledgeUnreadableRecords();
  expect(restartStore(store).getState().unreadableRecordCount).toBe(0);
});
