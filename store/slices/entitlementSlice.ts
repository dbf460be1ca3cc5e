import {
  QUERY_TIMEOUT_MS,
  type Entitlement,
  type ProductType,
  type SubscriptionType,
} from '../../domain/entitlement/entitlement';
import {
  applyStoreAnswer,
  EMPTY_ENTITLEMENT_CACHE,
  observeClock,
  type EntitlementCache,
} from '../../domain/entitlement/entitlementCache';
import type {BillingErrorReason} from '../../services/billing/BillingService';
import {mapBillingError} from '../../services/billing/storeErrors';
import type {SliceContext} from '../appState';
import {ENTITLEMENT_RECORD} from '../persistence/familyRecords';

type BillingOutcome =
  | BillingErrorReason
  | 'purchased'
  | 'pending'
  | 'restored'
  | 'nothingToRestore';

export interface EntitlementSlice {
  readonly entitlement: EntitlementCache;
  /** Whether the latest query got no answer, so that `entitlement` is an older one. */
  readonly isEntitlementStale: boolean;
  /** Whether a purchase or a restore is in flight. It outlives the screen that started it. */
  readonly isBillingBusy: boolean;
  /** Of the latest request. Never stored: a declined approval sends no event to end 'pending'. */
  readonly billingOutcome: BillingOutcome | null;
  /** Only for an answer from a reachable store. It supersedes every query in flight. */
  applyEntitlement(entitlement: Entitlement): void;
  refreshEntitlement(): Promise<void>;
  purchasePlan(productType: ProductType): Promise<void>;
  restorePurchases(): Promise<void>;
  manageSubscription(subscriptionType: SubscriptionType): Promise<void>;
  /** Keeps 'pending', which still describes the account. */
  dismissBillingOutcome(): void;
}

export function createEntitlementSlice({
  records,
  billing,
  clock,
  get,
  set,
}: SliceContext): EntitlementSlice {
  const getNow = () => clock.getDate().getTime();
  let observedMonotonicMs = clock.getMonotonicMs();
  /** Numbers queries when they start and other answers when they arrive. */
  let latestSequence = 0;
  let appliedSequence = 0;
  let requestedProductType: ProductType | null = null;

  function saveCache(entitlement: EntitlementCache) {
    observedMonotonicMs = clock.getMonotonicMs();
    records.write(ENTITLEMENT_RECORD, entitlement);
    set({entitlement});
  }

  /** Follows a late approval or a refund, which the outcome on show would contradict. */
  function reconcileOutcome({active, productType}: Entitlement) {
    const outcome = get().billingOutcome;
    if (outcome === 'pending' && productType === requestedProductType) {
      set({billingOutcome: 'purchased'});
    } else if (active !== get().entitlement.active) {
      get().dismissBillingOutcome();
    }
  }

  function applyAnswer(entitlement: Entitlement, sequence: number) {
    if (sequence < appliedSequence) {
      return;
    }
    appliedSequence = sequence;
    reconcileOutcome(entitlement);
    saveCache(applyStoreAnswer(get().entitlement, entitlement, getNow()));
    set({isEntitlementStale: false});
    get().awardWithheldStickers();
  }

  async function runExclusiveRequest(request: () => Promise<BillingOutcome>) {
    if (get().isBillingBusy) {
      return;
    }
    set({isBillingBusy: true, billingOutcome: null});
    const billingOutcome = await get()
      .runWithSystemSheet(request)
      .catch(error => mapBillingError(error).reason);
    set({isBillingBusy: false, billingOutcome});
  }

  return {
    entitlement: observeClock(
      records.read(ENTITLEMENT_RECORD) ?? EMPTY_ENTITLEMENT_CACHE,
      getNow(),
    ),
    isEntitlementStale: false,
    isBillingBusy: false,
    billingOutcome: null,

    applyEntitlement: entitlement => applyAnswer(entitlement, ++latestSequence),

    async refreshEntitlement() {
      const elapsedMs = clock.getMonotonicMs() - observedMonotonicMs;
      saveCache(observeClock(get().entitlement, getNow(), elapsedMs));
      const sequence = ++latestSequence;
      function markStale() {
        if (sequence > appliedSequence) {
          set({isEntitlementStale: true});
        }
      }
      // An answer that arrives after the timeout is still applied.
      const timer = setTimeout(markStale, QUERY_TIMEOUT_MS);
      await billing
        .currentEntitlement()
        .finally(() => clearTimeout(timer))
        .then(entitlement => applyAnswer(entitlement, sequence), markStale);
    },

    purchasePlan: productType =>
      runExclusiveRequest(async () => {
        requestedProductType = productType;
        const result = await billing.purchase(productType);
        if (typeof result === 'string') {
          return result === 'failed' ? 'refused' : result;
        }
        get().applyEntitlement(result);
        return 'purchased';
      }),

    restorePurchases: () =>
      runExclusiveRequest(async () => {
        const entitlement = await billing.restore();
        get().applyEntitlement(entitlement);
        return entitlement.active ? 'restored' : 'nothingToRestore';
      }),

    async manageSubscription(subscriptionType) {
      if (get().systemSheetCount > 0) {
        return;
      }
      get().dismissBillingOutcome();
      try {
        await get().runWithSystemSheet(() =>
          billing.openSubscriptionManagement(subscriptionType),
        );
      } catch (error) {
        set({billingOutcome: mapBillingError(error).reason});
      }
      await get().refreshEntitlement();
    },

    dismissBillingOutcome() {
      if (get().billingOutcome !== 'pending') {
        set({billingOutcome: null});
      }
    },
  };
}
