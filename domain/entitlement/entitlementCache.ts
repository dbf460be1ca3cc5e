import {NO_ENTITLEMENT, type Entitlement} from './entitlement';

export const OFFLINE_GRACE_MS = 7 * 24 * 60 * 60 * 1000;

/** All times are epoch milliseconds. */
export interface EntitlementCache extends Entitlement {
  /** When a reachable store last answered. */
  readonly checkedAt: number;
  /** Forward clock movement since `checkedAt`. Setting the clock back does not reduce it. */
  readonly uncheckedMs: number;
  /** The clock reading that `uncheckedMs` was last updated with. */
  readonly observedAt: number;
  /** Distinguishes a lapsed plan from one that was never bought. */
  readonly wasEverActive: boolean;
}

export const EMPTY_ENTITLEMENT_CACHE: EntitlementCache = {
  ...NO_ENTITLEMENT,
  checkedAt: 0,
  uncheckedMs: 0,
  observedAt: 0,
  wasEverActive: false,
};

export function applyStoreAnswer(
  cache: EntitlementCache,
  entitlement: Entitlement,
  now: number,
): EntitlementCache {
  const wasEverActive = cache.wasEverActive || entitlement.active;
  return {
    ...entitlement,
    checkedAt: now,
    uncheckedMs: 0,
    observedAt: now,
    wasEverActive,
  };
}

export function observeClock(
  cache: EntitlementCache,
  now: number,
): EntitlementCache {
  const uncheckedMs = cache.uncheckedMs + Math.max(0, now - cache.observedAt);
  return {...cache, uncheckedMs, observedAt: now};
}

/** Ignores `expiresAt`: offline, a subscription may have renewed without the app hearing of it. */
export function isPlanActive(cache: EntitlementCache): boolean {
  return (
    cache.active &&
    (cache.productType === 'lifetime' || cache.uncheckedMs <= OFFLINE_GRACE_MS)
  );
}
