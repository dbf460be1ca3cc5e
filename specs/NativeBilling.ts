import {TurboModuleRegistry} from 'react-native';
import type {CodegenTypes, TurboModule} from 'react-native';

export type StorePricingPhase = {
  formattedPrice: string;
  isFree: boolean;
  /** ISO 8601 duration, such as "P1W". Empty for a one-time product. */
  period: string;
};

export type StoreOffer = {
  /** Empty on iOS, where the store applies the introductory offer itself. */
  offerToken: string;
  /** In billing order: the last phase has the regular price. */
  phases: StorePricingPhase[];
};

export type StoreProduct = {
  productId: string;
  /** Only the offers for which the store account is eligible. */
  offers: StoreOffer[];
};

export type StorePurchase = {
  productId: string;
  purchaseToken: string;
  state: 'purchased' | 'pending' | 'suspended' | 'upgraded' | 'revoked';
  /** Epoch milliseconds. Absent on Android and for a one-time product. */
  expiresAtMs?: number;
};

/**
 * A rejection's `code` is "play:<BillingResponseCode>" or "storekit:<error case>".
 * The module finishes (iOS) or acknowledges (Android) each paid purchase that it sees.
 */
export interface Spec extends TurboModule {
  /** Enables `onPurchasesChange`. Calling it again has no effect. */
  startObserving(): void;
  /** Both stores answer queries from a cache, so a result alone does not prove that the store was reached. */
  isOnline(): Promise<boolean>;
  /** Omits ids that the store does not know. */
  queryProducts(
    productIds: string[],
    isSubscription: boolean,
  ): Promise<StoreProduct[]>;
  queryPurchases(): Promise<StorePurchase[]>;
  /** Requires an earlier `queryProducts` for `productId`. Only Android uses the other parameters. */
  purchase(
    productId: string,
    offerToken: string,
    replacedProductId: string | null,
    replacedPurchaseToken: string | null,
  ): Promise<StorePurchase[]>;
  /** Shows the App Store's sign-in prompt on iOS. Resolves at once on Android. */
  syncPurchases(): Promise<void>;
  openSubscriptionManagement(productId: string): Promise<void>;

  readonly onPurchasesChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
