import {useCallback, useReducer, useSyncExternalStore} from 'react';
import type {StoreApi} from 'zustand/vanilla';

/** Longer than a render, so that a burst is still recognised after it has waited for one. */
const BURST_GAP_MS = 40;

/**
 * Like zustand's `useStore`, for stores that input events change. `useStore` renders after every
 * change, so a burst of MIDI messages queues behind its own renders. Here a lone change renders
 * at once, and the later changes of a burst share a render that React schedules.
 */
export function useBatchedStore<State, Selection>(
  store: StoreApi<State>,
  selector: (state: State) => Selection,
): Selection {
  const [, scheduleRender] = useReducer(count => count + 1, 0);
  const subscribe = useCallback(
    (renderIfChanged: () => void) => {
      let lastChangeMs = -Infinity;
      return store.subscribe(() => {
        const nowMs = performance.now();
        const isBurst = nowMs - lastChangeMs < BURST_GAP_MS;
        lastChangeMs = nowMs;
        if (isBurst) {
          scheduleRender();
        } else {
          renderIfChanged();
        }
      });
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
