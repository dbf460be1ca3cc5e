import {PRODUCT_IDS} from '../../config/products';
import type {ProductType} from '../../domain/entitlement/entitlement';
import type {
  StoreOffer,
  StoreProduct,
  StorePurchase,
} from '../../specs/NativeBilling';

const REGULAR_PHASE = {formattedPrice: '$4.99', isFree: false, period: 'P1M'};

export const REGULAR_OFFER: StoreOffer = {
  offerToken: 'regular',
  phases: [REGULAR_PHASE],
};

export function buildIntroductoryOffer(
  period: string,
  isFree = true,
): StoreOffer {
  const formattedPrice = isFree ? 'Free' : '$0.99';
  return {
    offerToken: 'introductory',
    phases: [{formattedPrice, isFree, period}, REGULAR_PHASE],
  };
}

export function buildProduct(
  productType: ProductType,
  offers = [REGULAR_OFFER],
): StoreProduct {
  return {productId: PRODUCT_IDS[productType], offers};
}

export function buildPurchase(
  productType: ProductType,
  overrides: Partial<StorePurchase> = {},
): StorePurchase {
  return {
    productId: PRODUCT_IDS[productType],
    purchaseToken: `${productType}-token`,
    state: 'purchased',
    ...overrides,
  };
}

export function buildNativeError(code: string): Error {
  return Object.assign(new Error(`Native call failed with ${code}`), {code});
}
