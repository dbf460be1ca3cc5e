import {PRODUCT_IDS} from '../../config/products';
import {
  NO_ENTITLEMENT,
  type Entitlement,
  type ProductType,
} from '../../domain/entitlement/entitlement';
import type {StorePurchase} from '../../specs/NativeBilling';
import type {PurchaseResult} from './BillingService';

const PRODUCT_TYPES_BY_PRIORITY: readonly ProductType[] = [
  'lifetime',
  'yearly',
  'monthly',
];

export function findPaidPurchase(
  purchases: readonly StorePurchase[],
  productType: ProductType,
): StorePurchase | undefined {
  return purchases.find(
    ({productId, state}) =>
      productId === PRODUCT_IDS[productType] && state === 'purchased',
  );
}

/**
 * Returns the longest plan among the paid `purchases`. `expiresAtMs` is not compared with
 * the clock: during a billing grace period it is in the past and the plan is still active.
 */
export function mapEntitlement(
  purchases: readonly StorePurchase[],
): Entitlement {
  for (const productType of PRODUCT_TYPES_BY_PRIORITY) {
    const purchase = findPaidPurchase(purchases, productType);
    if (purchase) {
      const expiresAt = purchase.expiresAtMs ?? null;
      return {active: true, productType, expiresAt};
    }
  }
  return NO_ENTITLEMENT;
}

/** Maps the `purchases` that a purchase flow returned. */
export function mapPurchaseResult(
  purchases: readonly StorePurchase[],
): PurchaseResult {
  const entitlement = mapEntitlement(purchases);
  if (entitlement.active) {
    return entitlement;
  }
  const isPending = purchases.some(({state}) => state === 'pending');
  return isPending ? 'pending' : 'failed';
}

/** Returns the subscription that buying `productType` must replace, so that Play never bills two at once. */
export function findReplacedPurchase(
  purchases: readonly StorePurchase[],
  productType: ProductType,
): StorePurchase | undefined {
  if (productType === 'lifetime') {
    return undefined;
  }
  const otherProductType = productType === 'monthly' ? 'yearly' : 'monthly';
  return findPaidPurchase(purchases, otherProductType);
}
