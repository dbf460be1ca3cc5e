import {PRODUCT_IDS} from '../../config/products';
import type {ProductType} from '../../domain/entitlement/entitlement';
import type {Spec, StoreProduct} from '../../specs/NativeBilling';
import {
  BillingError,
  type BillingService,
  type PurchaseResult,
} from './BillingService';
import {isAlreadyOwnedError, mapBillingError} from './storeErrors';
import {mapOffers, selectStoreOffer} from './storeOffers';
import {
  findPaidPurchase,
  findReplacedPurchase,
  mapEntitlement,
  mapPurchaseResult,
} from './storePurchases';

/** StoreKit 2 on iOS and Google Play Billing on Android, through the app's own TurboModule. */
export function createStoreBilling(nativeBilling: Spec): BillingService {
  /** Offline, both stores answer from a cache that can be empty, which would end a paid plan. */
  async function runOnline<Result>(request: () => Promise<Result>) {
    try {
      if (!(await nativeBilling.isOnline())) {
        throw new BillingError('offline');
      }
      return await request();
    } catch (error) {
      throw mapBillingError(error);
    }
  }

  async function queryProducts(): Promise<StoreProduct[]> {
    const {monthly, yearly, lifetime} = PRODUCT_IDS;
    const productLists = await Promise.all([
      nativeBilling.queryProducts([monthly, yearly], true),
      nativeBilling.queryProducts([lifetime], false),
    ]);
    return productLists.flat();
  }

  async function queryOffers() {
    const offers = mapOffers(await queryProducts());
    if (offers.length === 0) {
      throw new Error('The store returned no product for PRODUCT_IDS');
    }
    return offers;
  }

  async function queryEntitlement() {
    return mapEntitlement(await nativeBilling.queryPurchases());
  }

  async function launchPurchase(
    productType: ProductType,
  ): Promise<PurchaseResult> {
    // Offer tokens and trial eligibility expire, so each purchase starts with a new query.
    const [products, purchases] = await Promise.all([
      queryProducts(),
      nativeBilling.queryPurchases(),
    ]);
    if (
      findPaidPurchase(purchases, productType) ||
      findPaidPurchase(purchases, 'lifetime')
    ) {
      return mapEntitlement(purchases);
    }
    const offer = selectStoreOffer(products, productType);
    if (!offer) {
      return 'failed';
    }
    const replacedPurchase = findReplacedPurchase(purchases, productType);
    try {
      const newPurchases = await nativeBilling.purchase(
        PRODUCT_IDS[productType],
        offer.offerToken,
        replacedPurchase?.productId ?? null,
        replacedPurchase?.purchaseToken ?? null,
      );
      return mapPurchaseResult(newPurchases);
    } catch (error) {
      if (isAlreadyOwnedError(error)) {
        return mapPurchaseResult(await nativeBilling.queryPurchases());
      }
      if (mapBillingError(error).reason === 'cancelled') {
        return 'cancelled';
      }
      throw error;
    }
  }

  return {
    getOffers: () => runOnline(queryOffers),
    purchase: productType => runOnline(() => launchPurchase(productType)),
    currentEntitlement: () => runOnline(queryEntitlement),
    restore: () =>
      runOnline(async () => {
        await nativeBilling.syncPurchases();
        return queryEntitlement();
      }),
    openSubscriptionManagement: productType =>
      runOnline(() =>
        nativeBilling.openSubscriptionManagement(PRODUCT_IDS[productType]),
      ),
    subscribe(listener) {
      const subscription = nativeBilling.onPurchasesChange(() => listener());
      nativeBilling.startObserving();
      return () => subscription.remove();
    },
  };
}
