import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderSettings,
} from '../../domain/reminders';
import type {SliceContext} from '../appState';
import {
  REMINDERS_RECORD,
  SETTINGS_RECORD,
  type FamilySettings,
} from '../persistence/familyRecords';

const DEFAULT_SETTINGS: FamilySettings = {
  latestInputPreference: 'screen',
  hasOfferedInputSetup: false,
  tuningOffsetCents: 0,
  playsMidiKeySounds: false,
};

export type ReminderFault = 'permissionDenied' | 'scheduleFailed';

export interface SettingsSlice {
  readonly settings: FamilySettings;
  readonly reminderSettings: ReminderSettings;
  /** Why the device's schedule differs from `reminderSettings`. Not persisted. */
  readonly reminderFault: ReminderFault | null;
  updateSettings(changes: Partial<FamilySettings>): void;
  updateReminderSettings(changes: Partial<ReminderSettings>): void;
  setReminderFault(reminderFault: ReminderFault | null): void;
}

export function createSettingsSlice({
  records,
  get,
  set,
}: SliceContext): SettingsSlice {
  return {
    settings: records.read(SETTINGS_RECORD) ?? DEFAULT_SETTINGS,
    reminderSettings:
      records.read(REMINDERS_RECORD) ?? DEFAULT_REMINDER_SETTINGS,
    reminderFault: null,

    updateSettings(changes) {
      const settings = {...get().settings, ...changes};
      records.write(SETTINGS_RECORD, settings);
      set({settings});
    },

    updateReminderSettings(changes) {
      const reminderSettings = {...get().reminderSettings, ...changes};
      records.write(REMINDERS_RECORD, reminderSettings);
      set({reminderSettings});
    },

    setReminderFault: reminderFault => set({reminderFault}),
  };
}
