import type {Unsubscribe} from '../subscription';

/** 'inactive' means that a system sheet (store, permission, call) covers the app. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}
