import {createTestStore, restartStore} from '../../test/storeDriver';

jest.useFakeTimers();

it('stores a changed setting and keeps the others', () => {
  const store = createTestStore();
  store.getState().updateSettings({tuningOffsetCents: 40});
  expect(restartStore(store).getState().settings).toMatchObject({
    tuningOffsetCents: 40,
    playsMidiKeySounds: true,
  });
});

it('stores a changed reminder time and keeps the days', () => {
  const store = createTestStore();
  store.getState().updateReminderSettings({time: '07:05'});
  expect(restartStore(store).getState().reminderSettings).toEqual({
    enabled: true,
    days: [1, 3, 7],
    time: '07:05',
  });
});
