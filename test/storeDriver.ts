import {createFakeBilling} from '../dev/billing.fake';
import type {ProfileDetails} from '../domain/profile';
import {createAppStore} from '../store/createAppStore';
import {createFakeClock} from './clock.fake';
import storedDataV1 from './fixtures/storedDataV1.json';
import {createFakeKeyValueStore} from './keyValueStore.fake';

// Drives the store without screens. Test files call `jest.useFakeTimers()` first.

export const STORED_DATA: Readonly<Record<string, string>> = storedDataV1;
/** The profiles of `STORED_DATA`. */
export const BAO_AN_ID = '6f1c2a9e-3b7d-4e58-9a10-2c4d6e8f0a1b';
export const LEO_ID = 'd2b84c07-51ae-4f93-8c6b-7e0f1a2b3c4d';
/** The last day of `STORED_DATA`, a Monday. */
const STORED_DATA_DATE = new Date(2027, 0, 11, 16);

export const NEW_CHILD: ProfileDetails = {
  name: 'Mai',
  avatarCharacter: 'mi',
  birthYear: 2021,
};
export const PASSED_ATTEMPT = {starCount: 3, durationMs: 20_000} as const;

export type FakeKeyValueStore = ReturnType<typeof createFakeKeyValueStore>;

/** Creates a store on `keyValueStore`, as a launch does. */
export function launchStore(keyValueStore: FakeKeyValueStore) {
  const clock = createFakeClock(STORED_DATA_DATE);
  const {getState} = createAppStore({
    keyValueStore,
    clock,
    billing: createFakeBilling(),
  });
  return {
    keyValueStore,
    clock,
    getState,
    getProfileNames: () => getState().profiles.map(profile => profile.name),
  };
}

export type TestStore = ReturnType<typeof launchStore>;

export function createTestStore(entries = STORED_DATA): TestStore {
  return launchStore(createFakeKeyValueStore(entries));
}

/** Launches on a copy of what has reached the disk. */
export function restartStore({keyValueStore}: TestStore): TestStore {
  return createTestStore(keyValueStore.getEntries());
}

export function listProfileKeys(
  keyValueStore: FakeKeyValueStore,
  profileId: string,
): string[] {
  return keyValueStore.getAllKeys().filter(key => key.includes(profileId));
}

/** Reads every record of `STORED_DATA` as the screens do, and lets deferred fault reports arrive. */
export async function readAllRecords({getState}: TestStore) {
  const children = getState().profiles.map(profile => {
    getState().selectProfile(profile.id);
    const {progress, today, bestScores, introductions} = getState();
    const previousWeek = getState().readPracticeWeek(profile.id, '2027-01-04');
    return {profile, progress, today, previousWeek, bestScores, introductions};
  });
  await jest.advanceTimersByTimeAsync(0);
  return children;
}
