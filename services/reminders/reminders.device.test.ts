import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {createReminders} from './reminders.device';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...require('@notifee/react-native/dist/types/Notification'),
  ...require('@notifee/react-native/dist/types/Trigger'),
  default: {},
}));

const MESSAGE = {
  title: 'Piano time',
  body: 'Do is waiting',
  channelName: 'Reminders',
};
const MONDAY_NOON = new Date(2027, 0, 11, 12, 0);

function createFixture(now = MONDAY_NOON) {
  const triggersById = new Map();
  Object.assign(notifee, {
    cancelTriggerNotifications: async () => triggersById.clear(),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: async (notification, trigger) =>
      triggersById.set(notification.id, {notification, trigger}),
    isChannelBlocked: jest.fn(async () => false),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  });
  const listTriggers = () => [...triggersById.values()];
  return {
    reminders: createReminders({getDate: () => now}),
    listTriggers,
    listDates: () =>
      listTriggers().map(({trigger}) => new Date(trigger.timestamp)),
  };
}

it('schedules one trigger for each chosen day', async () => {
  const {reminders, listDates} = createFixture();
  await reminders.schedule([1, 7], '17:30', MESSAGE);
  expect(listDates()).toEqual([
    new Date(2027, 0, 11, 17, 30),
    new Date(2027, 0, 17, 17, 30),
  ]);
});

it('repeats weekly with an inexact alarm, and opens the app on a tap', async () => {
  const {reminders, listTriggers} = createFixture();
  await reminders.schedule([2], '17:30', MESSAGE);
  expect(listTriggers()).toMatchObject([
    {
      notification: {
        title: MESSAGE.title,
        body: MESSAGE.body,
        android: {pressAction: {id: 'default'}},
      },
      trigger: {
        repeatFrequency: RepeatFrequency.WEEKLY,
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    },
  ]);
});

it("passes Notifee's own validation", async () => {
  const {reminders, listTriggers} = createFixture(new Date());
  await reminders.schedule([2], '17:30', MESSAGE);
  const [{notification, trigger}] = listTriggers();
  expect(() => validateNotification(notification)).not.toThrow();
  expect(() => validateTrigger(trigger)).not.toThrow();
});

it('moves a time that is about to pass to the next week', async () => {
  const {reminders, listDates} = createFixture(
    new Date(2027, 0, 11, 17, 29, 59),
  );
  await reminders.schedule([1], '17:30', MESSAGE);
  expect(listDates()).toEqual([new Date(2027, 0, 18, 17, 30)]);
});

it('keeps only the later of two overlapping schedules', async () => {
  const {reminders, listDates} = createFixture();
  await Promise.all([
    reminders.schedule([2, 3], '17:30', MESSAGE),
    reminders.schedule([3], '09:00', MESSAGE),
  ]);
  expect(listDates()).toEqual([new Date(2027, 0, 13, 9, 0)]);
});

it('cancels a schedule that is still being written', async () => {
  const {reminders, listDates} = createFixture();
  await Promise.all([
    reminders.schedule([2], '17:30', MESSAGE),
    reminders.cancelAll(),
  ]);
  expect(listDates()).toEqual([]);
});

it('schedules again after a failure', async () => {
  const {reminders, listDates} = createFixture();
  notifee.createChannel.mockRejectedValueOnce(new Error('No channel'));
  await expect(reminders.schedule([2], '17:30', MESSAGE)).rejects.toThrow(
    'No channel',
  );
  await reminders.schedule([2], '17:30', MESSAGE);
  expect(listDates()).toHaveLength(1);
});

it.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('maps the authorisation status %s to %s', async (statusName, isAllowed) => {
  const {reminders} = createFixture();
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });
  expect(await reminders.requestPermission()).toBe(isAllowed);
});

it('has no permission when the Android channel is blocked', async () => {
  const {reminders} = createFixture();
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  notifee.isChannelBlocked.mockResolvedValue(true);
  expect(await reminders.hasPermission()).toBe(false);
});
