import type {
  Entitlement,
  ProductType,
} from '../../domain/entitlement/entitlement';
import type {Unsubscribe} from '../subscription';

export interface Offer {
  readonly productType: ProductType;
  /** Formatted by the store, in the account's currency. */
  readonly priceText: string;
  readonly isTrialEligible: boolean;
}

export type PurchaseResult = Entitlement | 'cancelled' | 'pending' | 'failed';

export type BillingErrorReason = 'offline' | 'refused' | 'cancelled';

export class BillingError extends Error {
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason, cause?: unknown) {
    super(`Billing call failed with reason "${reason}"`);
    this.reason = reason;
    Object.assign(this, {cause});
  }
}

/**
 * The app stores' billing. A call that gets no trustworthy answer rejects with a
 * `BillingError`, so a resolved inactive entitlement always comes from a reachable store.
 */
export interface BillingService {
  getOffers(): Promise<readonly Offer[]>;
  purchase(productType: ProductType): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt. */
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
  /** Calls `listener` after a late approval, renewal or refund. Query `currentEntitlement` then. */
  subscribe(listener: () => void): Unsubscribe;
  openSubscriptionManagement(productType: ProductType): Promise<void>;
}
