import {useEffect} from 'react';
import type {Clock} from '../../services/clock/Clock';
import type {LifecycleState} from '../../services/lifecycle/AppLifecycle';
import {useServices} from '../../services/ServicesContext';
import {useAppStoreApi} from '../../store/AppStoreContext';

const BACKGROUND_TIMEOUT_MS = 60_000;

/** Returns a function that gives the milliseconds since this call. */
function startStopwatch(clock: Clock): () => number {
  const wallStartMs = clock.getDate().getTime();
  const monotonicStartMs = clock.getMonotonicMs();
  // The monotonic clock stops while the device sleeps, and the wall clock can be set back.
  return () =>
    Math.max(
      clock.getMonotonicMs() - monotonicStartMs,
      Math.abs(clock.getDate().getTime() - wallStartMs),
    );
}

/** Locks the parent area after a minute in the background. Time under a system sheet does not count. */
export function useParentAreaTimeout() {
  const {clock, lifecycle} = useServices();
  const store = useAppStoreApi();

  useEffect(() => {
    let lifecycleState: LifecycleState = 'active';
    let getBackgroundMs: (() => number) | null = null;

    function startTimeoutIfDue() {
      const {systemSheetCount} = store.getState();
      if (lifecycleState === 'background' && systemSheetCount === 0) {
        getBackgroundMs ??= startStopwatch(clock);
      }
    }

    function handleForeground() {
      const {lockParentArea, refreshGateBlock} = store.getState();
      if (getBackgroundMs && getBackgroundMs() >= BACKGROUND_TIMEOUT_MS) {
        lockParentArea();
      }
      getBackgroundMs = null;
      refreshGateBlock();
    }

    const unsubscribeFromLifecycle = lifecycle.subscribe(state => {
      lifecycleState = state;
      if (state === 'active') {
        handleForeground();
      } else {
        startTimeoutIfDue();
      }
    });
    // A sheet can end while the app is still in the background.
    const unsubscribeFromStore = store.subscribe(startTimeoutIfDue);
    return () => {
      unsubscribeFromLifecycle();
      unsubscribeFromStore();
    };
  }, [clock, lifecycle, store]);
}
