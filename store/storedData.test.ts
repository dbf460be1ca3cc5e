import {
  BAO_AN_ID,
  createTestStore,
  LEO_ID,
  readAllRecords,
  STORED_DATA,
} from '../test/storeDriver';
import {hasNewerSchema} from './createAppStore';
import * as familyRecords from './persistence/familyRecords';
import * as profileRecords from './persistence/profileRecords';

jest.useFakeTimers();

// The fixture is what release 1 stored. Never edit it: every later release must open it.
describe('storedDataV1.json', () => {
  it('holds a record of every kind', () => {
    const familyKeys = Object.values(familyRecords).flatMap(
      record => record.key ?? [],
    );
    const profileKeys = [
      profileRecords.getProfileRecord(BAO_AN_ID),
      profileRecords.getPieceRecord(BAO_AN_ID, {kind: 'lesson', id: 1}),
      profileRecords.getPieceRecord(BAO_AN_ID, {kind: 'song', id: 1}),
      profileRecords.getWeekRecord(BAO_AN_ID, '2027-01-04'),
      profileRecords.getBestScoresRecord(BAO_AN_ID),
      profileRecords.getIntroductionsRecord(BAO_AN_ID),
    ].map(record => record.key);
    expect(Object.keys(STORED_DATA)).toEqual(
      expect.arrayContaining([...familyKeys, ...profileKeys]),
    );
  });

  it('opens without changing or setting aside a record', async () => {
    const store = createTestStore();
    await readAllRecords(store);
    expect(store.keyValueStore.getEntries()).toEqual(STORED_DATA);
  });

  it('restores the family settings and the plan', () => {
    expect(createTestStore().getState()).toMatchObject({
      settings: {
        latestInputPreference: 'midi',
        hasOfferedInputSetup: true,
        tuningOffsetCents: -18,
        playsMidiKeySounds: true,
      },
      reminderSettings: {enabled: true, days: [1, 3, 7], time: '18:30'},
      entitlement: {
        active: true,
        productType: 'yearly',
        latestSubscription: 'yearly',
      },
    });
  });

  it('restores each child', async () => {
    expect(await readAllRecords(createTestStore())).toMatchObject([
      {
        profile: {
          id: BAO_AN_ID,
          name: 'Bảo An',
          avatarCharacter: 'sol',
          birthYear: 2020,
          dailyGoalMinutes: 15,
          inputPreference: 'screen',
        },
        progress: {
          lesson: {
            1: {
              bestStars: 3,
              attempts: 2,
              firstPassedOn: '2027-01-04',
              stickerAwardedAt: 1799053200000,
              badges: ['rhythm', 'reading'],
            },
            2: {bestStars: 1},
            3: {bestStars: 0, failureStreak: 2},
          },
          song: {1: {bestStars: 3}, 5: {bestStars: 2, badges: ['rhythm']}},
        },
        today: {activeSeconds: 240, isCelebrated: false},
        previousWeek: {
          sessions: [{date: '2027-01-04', activeMs: 960_000}],
          celebratedDates: ['2027-01-04'],
          missCountByKey: {62: 3},
        },
        bestScores: {findKey: 14, highLow: 9, tapAlong: 21},
        introductions: ['findKey', 'inTime'],
      },
      {
        profile: {id: LEO_ID, name: 'Leo', birthYear: null},
        progress: {lesson: {1: {bestStars: 2}}},
      },
    ]);
  });
});

it('writes the schema version at the first launch', () => {
  expect(createTestStore({}).keyValueStore.getString('schemaVersion')).toBe(
    '1',
  );
});

it.each([
  [undefined, false],
  ['1', false],
  ['2', true],
  ['{', false],
])('gives the stored version %j hasNewerSchema %s', (version, isNewer) => {
  expect(hasNewerSchema({getString: () => version})).toBe(isNewer);
});
