import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {AppState, AppStore} from './appState';

export const AppStoreContext = createContext<AppStore | null>(null);

/** Returns the store without subscribing, for event handlers and effects. */
export function useAppStoreApi(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) {
    throw new Error('useAppStoreApi was called outside AppStoreContext');
  }
  return store;
}

export function useAppStore<Selection>(
  selector: (state: AppState) => Selection,
): Selection {
  return useStore(useAppStoreApi(), selector);
}
