import {
  NO_ENTITLEMENT,
  type Entitlement,
  type ProductType,
} from '../domain/entitlement/entitlement';
import {
  BillingError,
  type BillingService,
  type Offer,
} from '../services/billing/BillingService';
import {createEmitter} from '../services/subscription';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_DAYS = {monthly: 30, yearly: 365};
const PRICE_TEXTS: Record<ProductType, string> = {
  monthly: '$4.99',
  yearly: '$29.99',
  lifetime: '$69.99',
};

export interface FakeBillingSwitches {
  isTrialEligible: boolean;
  delayMs: number;
  isOffline: boolean;
  isRefusing: boolean;
  /** What the parent does in the purchase sheet. */
  purchaseOutcome: 'purchased' | 'cancelled' | 'pending';
  /** Makes the account's purchase unknown to this device until it is restored. */
  needsRestore: boolean;
  priceTexts: Record<ProductType, string>;
}

function createEntitlement(productType: ProductType | 'none'): Entitlement {
  if (productType === 'none') {
    return NO_ENTITLEMENT;
  }
  const expiresAt =
    productType === 'lifetime'
      ? null
      : Date.now() + PERIOD_DAYS[productType] * DAY_MS;
  return {active: true, productType, expiresAt};
}

/** One store account, held in memory. */
export function createFakeBilling(ownedProduct: ProductType | 'none' = 'none') {
  const changes = createEmitter();
  const purchaseRequests: ProductType[] = [];
  const managedProducts: ProductType[] = [];
  let entitlement = createEntitlement(ownedProduct);
  const switches: FakeBillingSwitches = {
    isTrialEligible: ownedProduct === 'none',
    delayMs: 0,
    isOffline: false,
    isRefusing: false,
    purchaseOutcome: 'purchased',
    needsRestore: false,
    priceTexts: PRICE_TEXTS,
  };

  async function reachStore() {
    if (switches.delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, switches.delayMs));
    }
    if (switches.isOffline || switches.isRefusing) {
      throw new BillingError(switches.isOffline ? 'offline' : 'refused');
    }
  }

  function createOffer(productType: ProductType): Offer {
    const isTrialEligible =
      switches.isTrialEligible && productType !== 'lifetime';
    return {
      productType,
      priceText: switches.priceTexts[productType],
      isTrialEligible,
    };
  }

  const service: BillingService = {
    async getOffers() {
      await reachStore();
      return [
        createOffer('monthly'),
        createOffer('yearly'),
        createOffer('lifetime'),
      ];
    },
    async purchase(productType) {
      purchaseRequests.push(productType);
      await reachStore();
      if (switches.purchaseOutcome !== 'purchased') {
        return switches.purchaseOutcome;
      }
      entitlement = createEntitlement(productType);
      switches.isTrialEligible = false;
      switches.needsRestore = false;
      return entitlement;
    },
    async restore() {
      await reachStore();
      switches.needsRestore = false;
      return entitlement;
    },
    async currentEntitlement() {
      // Read before the delay: a slow answer describes the account as it was when asked.
      const answer = switches.needsRestore ? NO_ENTITLEMENT : entitlement;
      await reachStore();
      return answer;
    },
    subscribe: changes.subscribe,
    async openSubscriptionManagement(productType) {
      managedProducts.push(productType);
    },
  };

  return {
    ...service,
    purchaseRequests,
    managedProducts,
    configure(changedSwitches: Partial<FakeBillingSwitches>) {
      Object.assign(switches, changedSwitches);
    },
    /** Changes the account outside the app, as a late approval, a lapse or a refund does. */
    setOwnedProduct(productType: ProductType | 'none') {
      entitlement = createEntitlement(productType);
      changes.emit();
    },
  };
}

export type FakeBilling = ReturnType<typeof createFakeBilling>;
