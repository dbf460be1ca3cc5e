import {millisecondsInDay} from 'date-fns/constants';
import {
  isSubscription,
  NO_ENTITLEMENT,
  type Entitlement,
  type SubscriptionType,
} from './entitlement';

export const OFFLINE_GRACE_DAY_COUNT = 7;
const OFFLINE_GRACE_MS = OFFLINE_GRACE_DAY_COUNT * millisecondsInDay;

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
  /** Kept after a lapse or a lifetime purchase, when the store may still be billing for it. */
  readonly latestSubscription?: SubscriptionType;
}

/** 'unverified' is a subscription that no store has confirmed within `OFFLINE_GRACE_MS`. */
export type PlanStatus = 'free' | 'active' | 'unverified' | 'lapsed';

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
  const {active, productType} = entitlement;
  return {
    ...entitlement,
    checkedAt: now,
    uncheckedMs: 0,
    observedAt: now,
    wasEverActive: cache.wasEverActive || active,
    latestSubscription: isSubscription(productType)
      ? productType
      : cache.latestSubscription,
  };
}

/**
 * `monotonicElapsedMs` is the app's running time since `cache.observedAt`. It counts even
 * when the wall clock was set back in that interval.
 */
export function observeClock(
  cache: EntitlementCache,
  now: number,
  monotonicElapsedMs = 0,
): EntitlementCache {
  const elapsedMs = Math.max(monotonicElapsedMs, now - cache.observedAt);
  return {
    ...cache,
    uncheckedMs: cache.uncheckedMs + elapsedMs,
    observedAt: now,
  };
}

/** Ignores `expiresAt`: offline, a subscription may have renewed without the app hearing of it. */
export function isPlanActive(cache: EntitlementCache): boolean {
  return (
    cache.active &&
    (cache.productType === 'lifetime' || cache.uncheckedMs <= OFFLINE_GRACE_MS)
  );
}

export function getPlanStatus(cache: EntitlementCache): PlanStatus {
  if (cache.active) {
    return isPlanActive(cache) ? 'active' : 'unverified';
  }
  return cache.wasEverActive ? 'lapsed' : 'free';
}

/** Rounds up, so an active subscription's last hours count as one day. */
export function countRemainingOfflineDays(cache: EntitlementCache): number {
  return Math.max(
    0,
    Math.ceil((OFFLINE_GRACE_MS - cache.uncheckedMs) / millisecondsInDay),
  );
}
