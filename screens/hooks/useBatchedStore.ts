import {useLayoutEffect, useRef, useState} from 'react';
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
  const [select] = useState(() => selector);
  const [selection, setSelection] = useState(() => select(store.getState()));
  const selectionRef = useRef(selection);

  useLayoutEffect(() => {
    function updateSelection() {
      const nextSelection = select(store.getState());
      if (nextSelection !== selectionRef.current) {
        selectionRef.current = nextSelection;
        setSelection(nextSelection);
      }
    }
    updateSelection();
    return store.subscribe(updateSelection);
  }, [select, store]);

  return selection;
}
