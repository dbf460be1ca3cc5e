import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import {PINK} from '../../config/theme';
import type {Clock} from '../clock/Clock';
import {getNextOccurrence} from './getNextOccurrence';
import type {ReminderMessage, ReminderService} from './ReminderService';

const CHANNEL_ID = 'practice-reminders';

/** Notifee throws for a `timestamp` that has passed by the time of the call. */
const MINIMUM_LEAD_TIME_MS = 5000;

async function areRemindersAllowed({
  authorizationStatus,
}: NotificationSettings): Promise<boolean> {
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

function createWeeklyTrigger(
  isoWeekday: number,
  firstDate: Date,
  {title, body}: ReminderMessage,
): Promise<string> {
  return notifee.createTriggerNotification(
    {
      id: `practice-reminder-${isoWeekday}`,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: PINK.strong,
        // Without a press action, a tap does not open the app.
        pressAction: {id: 'default'},
      },
      ios: {
        sound: 'default',
        // A child who is already in the app needs no reminder.
        foregroundPresentationOptions: {
          alert: false,
          badge: false,
          banner: false,
          list: false,
          sound: false,
        },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firstDate.getTime(),
      repeatFrequency: RepeatFrequency.WEEKLY,
      // An inexact alarm, which needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

/** Notifee requires a handler at module load. Reminders need no work in the background. */
export function registerReminderBackgroundHandler(): void {
  notifee.onBackgroundEvent(() => Promise.resolve());
}

export function createReminders(clock: Clock): ReminderService {
  let lastUpdate = Promise.resolve();

  /** Runs updates in call order: two interleaved ones could leave a deselected day scheduled. */
  function enqueueUpdate(update: () => Promise<void>): Promise<void> {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  }

  return {
    requestPermission: async () =>
      areRemindersAllowed(await notifee.requestPermission({badge: false})),
    hasPermission: async () =>
      areRemindersAllowed(await notifee.getNotificationSettings()),
    schedule: (days, time, message) =>
      enqueueUpdate(async () => {
        await notifee.cancelTriggerNotifications();
        // Creating an existing channel renames it, which follows a language change.
        await notifee.createChannel({
          id: CHANNEL_ID,
          name: message.channelName,
          sound: 'default',
        });
        const after = new Date(
          clock.getDate().getTime() + MINIMUM_LEAD_TIME_MS,
        );
        await Promise.all(
          days.map(day =>
            createWeeklyTrigger(
              day,
              getNextOccurrence(after, day, time),
              message,
            ),
          ),
        );
      }),
    cancelAll: () => enqueueUpdate(() => notifee.cancelTriggerNotifications()),
  };
}
