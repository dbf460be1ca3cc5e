export const PRODUCT_TYPES = ['monthly', 'yearly', 'lifetime'] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];
export type SubscriptionType = Exclude<ProductType, 'lifetime'>;

export const TRIAL_DAY_COUNT = 7;

/** For queries only: a purchase or a restore waits for the parent in the store's own sheet. */
export const QUERY_TIMEOUT_MS = 15_000;

export interface Entitlement {
  readonly active: boolean;
  readonly productType: ProductType | 'none';
  /** Epoch milliseconds. Null for lifetime, and on Android, whose store reports no expiry. */
  readonly expiresAt: number | null;
}

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  productType: 'none',
  expiresAt: null,
};

export function isSubscription(
  productType: Entitlement['productType'],
): productType is SubscriptionType {
  return productType === 'monthly' || productType === 'yearly';
}
