import {PRODUCT_IDS} from '../../config/products';
import {
  PRODUCT_TYPES,
  type ProductType,
} from '../../domain/entitlement/entitlement';
import type {StoreOffer, StoreProduct} from '../../specs/NativeBilling';
import type {Offer} from './BillingService';

/** The trial length that the Learning Plan screen states, in both ISO 8601 spellings. */
const TRIAL_PERIODS = ['P7D', 'P1W'];

function isTrialOffer({phases}: StoreOffer): boolean {
  const [firstPhase] = phases;
  return (
    phases.length === 2 &&
    firstPhase !== undefined &&
    firstPhase.isFree &&
    TRIAL_PERIODS.includes(firstPhase.period)
  );
}

/**
 * Returns the 7-day trial offer of `productType`, or else its regular offer. Any other
 * promotion is skipped, because the screen would state the wrong terms for it.
 */
export function selectStoreOffer(
  products: readonly StoreProduct[],
  productType: ProductType,
): StoreOffer | undefined {
  const offers = products.find(
    product => product.productId === PRODUCT_IDS[productType],
  )?.offers;
  return (
    offers?.find(isTrialOffer) ??
    offers?.find(offer => offer.phases.length === 1)
  );
}

/** Returns one offer for each product type that the store sells, in `PRODUCT_TYPES` order. */
export function mapOffers(products: readonly StoreProduct[]): Offer[] {
  return PRODUCT_TYPES.flatMap(productType => {
    const storeOffer = selectStoreOffer(products, productType);
    const regularPhase = storeOffer?.phases.at(-1);
    if (!storeOffer || !regularPhase) {
      return [];
    }
    return {
      productType,
      priceText: regularPhase.formattedPrice,
      isTrialEligible: isTrialOffer(storeOffer),
    };
  });
}
