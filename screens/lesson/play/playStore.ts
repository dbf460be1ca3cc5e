import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PlayRun} from '../../../domain/play/playRun';

/** The run is a store, so that a press re-renders only the parts that select what it changed. */
export type PlayStore = StoreApi<PlayRun>;

export function createPlayStore(run: PlayRun): PlayStore {
  return createStore<PlayRun>(() => run);
}
