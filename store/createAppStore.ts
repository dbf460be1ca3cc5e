import {createStore} from 'zustand/vanilla';
import type {KeyValueStore} from '../services/storage/KeyValueStore';
import type {AppState, AppStore, StoreServices} from './appState';
import {
  SCHEMA_VERSION,
  SCHEMA_VERSION_RECORD,
  UNREADABLE_COUNT_RECORD,
} from './persistence/familyRecords';
import {createRecordStore} from './persistence/recordStore';
import {createChildSlice} from './slices/childSlice';
import {createEntitlementSlice} from './slices/entitlementSlice';
import {createFaultSlice} from './slices/faultSlice';
import {createGateSlice} from './slices/gateSlice';
import {createPracticeSlice} from './slices/practiceSlice';
import {createProfileSlice} from './slices/profileSlice';
import {createProgressSlice} from './slices/progressSlice';
import {createSettingsSlice} from './slices/settingsSlice';

/** Such data must not be opened: validation would set aside the records that this version cannot read. */
export function hasNewerSchema(keyValueStore: KeyValueStore): boolean {
  return (
    Number(keyValueStore.getString(SCHEMA_VERSION_RECORD.key)) > SCHEMA_VERSION
  );
}

export function createAppStore(services: StoreServices): AppStore {
  return createStore<AppState>((set, get) => {
    // Deferred, because records are also read while the store is created and while screens render.
    const setDeferred = (state: Partial<AppState>) =>
      queueMicrotask(() => set(state));
    const records = createRecordStore(services.keyValueStore, {
      onUnreadable() {
        const unreadableRecordCount =
          (records.read(UNREADABLE_COUNT_RECORD) ?? 0) + 1;
        records.write(UNREADABLE_COUNT_RECORD, unreadableRecordCount);
        setDeferred({unreadableRecordCount});
      },
      onUnsavedChange: hasUnsavedWrites => setDeferred({hasUnsavedWrites}),
    });
    if (records.read(SCHEMA_VERSION_RECORD) === undefined) {
      records.write(SCHEMA_VERSION_RECORD, SCHEMA_VERSION);
    }
    const context = {...services, records, get, set};
    return {
      ...createChildSlice(context),
      ...createEntitlementSlice(context),
      ...createFaultSlice(context),
      ...createGateSlice(context),
      ...createPracticeSlice(context),
      ...createProfileSlice(context),
      ...createProgressSlice(context),
      ...createSettingsSlice(context),
    };
  });
}
