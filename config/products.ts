import type {ProductType} from '../domain/entitlement/entitlement';

/**
 * The product ids in both App Store Connect and Play Console. Monthly and yearly are
 * separate products, because a Play purchase does not name its base plan.
 */
export const PRODUCT_IDS: Readonly<Record<ProductType, string>> = {
  monthly: 'com.solfari.app.plan.monthly',
  yearly: 'com.solfari.app.plan.yearly',
  lifetime: 'com.solfari.app.plan.lifetime',
};
