import {BAO_AN_ID, createTestStore, restartStore} from '../../test/storeDriver';
import {selectIsCelebrationDue} from '../selectors';

jest.useFakeTimers();

const MINUTE_MS = 60_000;

/** The child has 4 minutes of a 15-minute goal before `minuteCount` is added. */
function addPracticeMinutes(minuteCount, date = '2027-01-11') {
  const store = createTestStore();
  store.getState().selectProfile(BAO_AN_ID);
  store
    .getState()
    .recordPracticeTime({date, durationMs: minuteCount * MINUTE_MS});
  return store;
}

it('sums the sessions of a day', () => {
  expect(addPracticeMinutes(2).getState().today.activeSeconds).toBe(360);
});

it("stores Sunday's practice in the week that it ends", () => {
  const {readPracticeWeek} = restartStore(
    addPracticeMinutes(2, '2027-01-10'),
  ).getState();
  expect(readPracticeWeek(BAO_AN_ID, '2027-01-04').sessions[1]).toMatchObject({
    date: '2027-01-10',
    activeMs: 2 * MINUTE_MS,
  });
});

it('starts the next day at zero', () => {
  const {getState, clock} = addPracticeMinutes(2);
  clock.setDate(new Date(2027, 0, 12, 0, 1));
  getState().refreshToday();
  expect(getState().today.activeSeconds).toBe(0);
});

it('adds up the missed keys of a week', () => {
  const {getState} = addPracticeMinutes(1);
  getState().recordMissedKeys({62: 2});
  getState().recordMissedKeys({62: 1, 65: 1});
  expect(
    getState().readPracticeWeek(BAO_AN_ID, '2027-01-11').missCountByKey,
  ).toEqual({62: 3, 65: 1});
});

it.each([
  [10, false],
  [11, true],
])('after %d more minutes, gives isCelebrationDue %s', (minuteCount, isDue) => {
  expect(
    selectIsCelebrationDue(addPracticeMinutes(minuteCount).getState()),
  ).toBe(isDue);
});

it('does not celebrate a day again after a restart', () => {
  const store = addPracticeMinutes(11);
  store.getState().recordGoalCelebration();
  const {getState} = restartStore(store);
  getState().selectProfile(BAO_AN_ID);
  expect(selectIsCelebrationDue(getState())).toBe(false);
});
