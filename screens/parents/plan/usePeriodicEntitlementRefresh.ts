import {useEffect} from 'react';
import {useAppStore} from '../../../store/AppStoreContext';

export const REFRESH_INTERVAL_MS = 60 * 60 * 1000;

/** A tablet that stays on the piano may get no launch or foreground event for weeks. */
export function usePeriodicEntitlementRefresh() {
  const refreshEntitlement = useAppStore(state => state.refreshEntitlement);
  useEffect(() => {
    const timer = setInterval(refreshEntitlement, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshEntitlement]);
}
