import type {StoreApi} from 'zustand/vanilla';
import type {Services} from '../services/Services';
import type {RecordStore} from './persistence/recordStore';
import type {ChildSlice} from './slices/childSlice';
import type {EntitlementSlice} from './slices/entitlementSlice';
import type {FaultSlice} from './slices/faultSlice';
import type {GateSlice} from './slices/gateSlice';
import type {PracticeSlice} from './slices/practiceSlice';
import type {ProfileSlice} from './slices/profileSlice';
import type {ProgressSlice} from './slices/progressSlice';
import type {SettingsSlice} from './slices/settingsSlice';

export type AppState = ChildSlice &
  EntitlementSlice &
  FaultSlice &
  GateSlice &
  PracticeSlice &
  ProfileSlice &
  ProgressSlice &
  SettingsSlice;

export type AppStore = StoreApi<AppState>;

export type StoreServices = Pick<
  Services,
  'billing' | 'clock' | 'keyValueStore'
>;

export interface SliceContext extends StoreServices {
  readonly records: RecordStore;
  readonly get: AppStore['getState'];
  readonly set: AppStore['setState'];
}
