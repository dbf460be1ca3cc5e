import type {
  ReminderMessage,
  ReminderService,
} from '../services/reminders/ReminderService';

interface ScheduledReminder {
  readonly day: number;
  readonly time: string;
  readonly message: ReminderMessage;
}

/** Records the scheduled entries. As on a phone, there is no permission until it is requested. */
export function createFakeReminders() {
  let entries: ScheduledReminder[] = [];
  let isAllowed = true;
  let permissionRequestCount = 0;

  const service: ReminderService = {
    async requestPermission() {
      permissionRequestCount += 1;
      return isAllowed;
    },
    hasPermission: async () => isAllowed && permissionRequestCount > 0,
    async schedule(days, time, message) {
      entries = days.map(day => ({day, time, message}));
    },
    async cancelAll() {
      entries = [];
    },
  };

  return {
    ...service,
    getEntries: () => entries,
    getPermissionRequestCount: () => permissionRequestCount,
    /** The parent's answer to the prompt, or their later choice in the system settings. */
    setPermissionResult(isGranted: boolean) {
      isAllowed = isGranted;
    },
  };
}
