import {useLayoutEffect, useState} from 'react';
import type {StoreApi} from 'zustand/vanilla';

/**
 * Like zustand's `useStore`, for stores that input events change. `useStore` renders after every
 * change, so a burst of MIDI messages queues behind its own renders. Here React schedules the
 * render, and the changes that arrive before it share it.
 *
 * The first render's `selector` is kept, so it must not depend on props that change.
 */
export function useBatchedStore<State, Selection>(
  store: StoreApi<State>,
  selector: (state: State) => Selection,
): Selection {
  const [selection, setSelection] = useState(() => selector(store.getState()));
  const [select] = useState(() => selector);

  useLayoutEffect(() => {
    let latestSelection = select(store.getState());
    setSelection(latestSelection);
    return store.subscribe(state => {
      const nextSelection = select(state);
      if (nextSelection !== latestSelection) {
        latestSelection = nextSelection;
        setSelection(nextSelection);
      }
    });
  }, [select, store]);

  return selection;
}
