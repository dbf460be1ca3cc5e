export interface ReminderMessage {
  readonly title: string;
  readonly body: string;
  /** Name of the Android notification channel. */
  readonly channelName: string;
}

export interface ReminderService {
  /** Resolves to whether notifications are allowed. May prompt, so call it only behind the parental gate. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Replaces the schedule. `days` are ISO weekdays (1 = Monday) and `time` is "HH:mm", local. */
  schedule(
    days: readonly number[],
    time: string,
    message: ReminderMessage,
  ): Promise<void>;
  cancelAll(): Promise<void>;
}
