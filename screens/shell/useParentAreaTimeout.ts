import {useRef} from 'react';
import {useServices} from '../../services/ServicesContext';
import {useAppStoreApi} from '../../store/AppStoreContext';
import {useLifecycleListener} from '../hooks/useLifecycleListener';

const BACKGROUND_TIMEOUT_MS = 60_000;

/** Locks the parent area after a minute in the background. */
export function useParentAreaTimeout() {
  const {clock} = useServices();
  const store = useAppStoreApi();
  const backgroundStartRef = useRef<{
    wallMs: number;
    monotonicMs: number;
  } | null>(null);

  useLifecycleListener(state => {
    const now = {
      wallMs: clock.getDate().getTime(),
      monotonicMs: clock.getMonotonicMs(),
    };
    const start = backgroundStartRef.current;
    if (state === 'background' && store.getState().systemSheetCount === 0) {
      backgroundStartRef.current ??= now;
    } else if (state === 'active' && start) {
      backgroundStartRef.current = null;
      // The monotonic clock stops while the device sleeps, and the wall clock can be set back.
      const elapsedMs = Math.max(
        now.monotonicMs - start.monotonicMs,
        Math.abs(now.wallMs - start.wallMs),
      );
      if (elapsedMs >= BACKGROUND_TIMEOUT_MS) {
        store.getState().lockParentArea();
      }
    }
  });
}
