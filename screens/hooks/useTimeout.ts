import {useEffect, useEffectEvent} from 'react';

/** Calls `onTimeout` after `delayMs`, unless that is null. A new `restartKey` starts the delay again. */
export function useTimeout(
  delayMs: number | null,
  onTimeout: () => void,
  restartKey?: unknown,
) {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, restartKey]);
}
