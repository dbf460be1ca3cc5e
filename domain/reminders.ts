export interface ReminderSettings {
  readonly enabled: boolean;
  /** ISO weekdays: 1 is Monday. */
  readonly days: readonly number[];
  /** "HH:mm", local. */
  readonly time: string;
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  enabled: false,
  days: [1, 2, 3, 4, 5],
  time: '17:30',
};
