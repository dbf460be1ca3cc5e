import {millisecondsInDay} from 'date-fns/constants';
import fc from 'fast-check';
import {NO_ENTITLEMENT, type ProductType} from './entitlement';
import {
  applyStoreAnswer,
  countRemainingOfflineDays,
  EMPTY_ENTITLEMENT_CACHE,
  getPlanStatus,
  isPlanActive,
  observeClock,
} from './entitlementCache';

const CHECKED_AT = Date.UTC(2027, 0, 11);

function createCache(
  productType: ProductType,
  expiresAt: number | null = null,
) {
  return applyStoreAnswer(
    EMPTY_ENTITLEMENT_CACHE,
    {active: true, productType, expiresAt},
    CHECKED_AT,
  );
}

/** Observes the clock at each of `dayOffsets` from `CHECKED_AT`, in order. */
function observeDays(productType: ProductType, dayOffsets: number[]) {
  return dayOffsets.reduce(
    (cache, dayOffset) =>
      observeClock(cache, CHECKED_AT + dayOffset * millisecondsInDay),
    createCache(productType),
  );
}

describe('without an answer from the store', () => {
  it('honours a subscription for exactly 7 days', () => {
    const cache = observeDays('monthly', [7]);
    expect(isPlanActive(cache)).toBe(true);
    expect(isPlanActive(observeClock(cache, cache.observedAt + 1))).toBe(false);
  });

  it('honours lifetime indefinitely', () => {
    expect(isPlanActive(observeDays('lifetime', [36_500]))).toBe(true);
  });

  it('honours a subscription past its expiry date, since it may have renewed', () => {
    const cache = createCache('monthly', CHECKED_AT + millisecondsInDay);
    expect(
      isPlanActive(observeClock(cache, CHECKED_AT + 3 * millisecondsInDay)),
    ).toBe(true);
  });

  it('does not revive a plan when the clock is set back', () => {
    expect(isPlanActive(observeDays('yearly', [8, 1]))).toBe(false);
  });

  it('adds the days before and after the clock was set back', () => {
    expect(isPlanActive(observeDays('yearly', [4, -30, -26]))).toBe(false);
  });

  it('counts running time that a clock change hides', () => {
    const cache = observeClock(
      createCache('yearly'),
      CHECKED_AT,
      8 * millisecondsInDay,
    );
    expect(isPlanActive(cache)).toBe(false);
  });

  it('never gains offline time from a further clock reading', () => {
    const dayOffset = fc.integer({min: -20, max: 20});
    fc.assert(
      fc.property(fc.array(dayOffset), dayOffset, (dayOffsets, lastOffset) => {
        expect(
          observeDays('yearly', [...dayOffsets, lastOffset]).uncheckedMs,
        ).toBeGreaterThanOrEqual(observeDays('yearly', dayOffsets).uncheckedMs);
      }),
      {seed: 1},
    );
  });

  it.each([
    [0, 7],
    [6.5, 1],
    [9, 0],
  ])('after %d days has %i days left', (dayOffset, expectedDayCount) => {
    expect(countRemainingOfflineDays(observeDays('monthly', [dayOffset]))).toBe(
      expectedDayCount,
    );
  });
});

describe('applyStoreAnswer', () => {
  it('restarts the 7 days', () => {
    const cache = observeDays('yearly', [8]);
    const confirmedCache = applyStoreAnswer(cache, cache, cache.observedAt);
    expect(countRemainingOfflineDays(confirmedCache)).toBe(7);
  });

  it('ends a refunded lifetime plan', () => {
    const cache = applyStoreAnswer(
      createCache('lifetime'),
      NO_ENTITLEMENT,
      CHECKED_AT,
    );
    expect(getPlanStatus(cache)).toBe('lapsed');
  });

  it('remembers the subscription that a lifetime purchase leaves running', () => {
    const cache = applyStoreAnswer(
      createCache('monthly'),
      createCache('lifetime'),
      CHECKED_AT,
    );
    expect(cache.latestSubscription).toBe('monthly');
  });
});

it.each([
  ['free', EMPTY_ENTITLEMENT_CACHE],
  ['active', observeDays('monthly', [1])],
  ['unverified', observeDays('monthly', [8])],
])('reports the status %s', (expectedStatus, cache) => {
  expect(getPlanStatus(cache)).toBe(expectedStatus);
});
