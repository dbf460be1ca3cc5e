export const PRODUCT_TYPES = ['monthly', 'yearly', 'lifetime'] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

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
