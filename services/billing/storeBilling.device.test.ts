import {PRODUCT_IDS} from '../../config/products';
import {NO_ENTITLEMENT} from '../../domain/entitlement/entitlement';
import {createFakeNativeEvent} from '../../test/native/nativeEvent.fake';
import {
  buildIntroductoryOffer,
  buildNativeError,
  buildProduct,
  buildPurchase,
  REGULAR_OFFER,
} from '../../test/native/storeData';
import {createStoreBilling} from './storeBilling.device';

const SUBSCRIPTIONS = [
  buildProduct('monthly'),
  buildProduct('yearly', [REGULAR_OFFER, buildIntroductoryOffer('P1W')]),
];

function createFixture(ownedPurchases = []) {
  const nativeBilling = {
    startObserving: jest.fn(),
    isOnline: jest.fn(async () => true),
    queryProducts: jest.fn(async (_productIds, isSubscription) =>
      isSubscription ? SUBSCRIPTIONS : [buildProduct('lifetime')],
    ),
    queryPurchases: jest.fn(async () => ownedPurchases),
    purchase: jest.fn(async productId => [
      buildPurchase('yearly', {productId}),
    ]),
    syncPurchases: jest.fn(async () => {}),
    openSubscriptionManagement: jest.fn(async () => {}),
    onPurchasesChange: createFakeNativeEvent(),
  };
  return {nativeBilling, billing: createStoreBilling(nativeBilling)};
}

describe('queries', () => {
  it('offers the subscriptions and the one-time product', async () => {
    expect(await createFixture().billing.getOffers()).toHaveLength(3);
  });

  it('rejects when the store knows no product', async () => {
    const {nativeBilling, billing} = createFixture();
    nativeBilling.queryProducts.mockResolvedValue([]);
    await expect(billing.getOffers()).rejects.toMatchObject({
      reason: 'refused',
    });
  });

  it('resolves to no entitlement when a reachable store lists no purchase', async () => {
    expect(await createFixture().billing.currentEntitlement()).toEqual(
      NO_ENTITLEMENT,
    );
  });

  it.each(['getOffers', 'currentEntitlement', 'restore', 'purchase'])(
    "rejects %s offline instead of trusting the store's cache",
    async method => {
      const {nativeBilling, billing} = createFixture();
      nativeBilling.isOnline.mockResolvedValue(false);
      await expect(billing[method]('yearly')).rejects.toMatchObject({
        reason: 'offline',
      });
    },
  );

  it('never shows the sign-in prompt for a routine query', async () => {
    const {nativeBilling, billing} = createFixture();
    await billing.currentEntitlement();
    expect(nativeBilling.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  it('buys the trial offer and resolves to its entitlement', async () => {
    const {nativeBilling, billing} = createFixture();
    expect(await billing.purchase('yearly')).toMatchObject({
      active: true,
      productType: 'yearly',
    });
    expect(nativeBilling.purchase).toHaveBeenCalledWith(
      PRODUCT_IDS.yearly,
      'introductory',
      null,
      null,
    );
  });

  it('replaces the other subscription', async () => {
    const {nativeBilling, billing} = createFixture([buildPurchase('yearly')]);
    await billing.purchase('monthly');
    expect(nativeBilling.purchase).toHaveBeenCalledWith(
      PRODUCT_IDS.monthly,
      'regular',
      PRODUCT_IDS.yearly,
      'yearly-token',
    );
  });

  it('replaces no subscription with lifetime', async () => {
    const {nativeBilling, billing} = createFixture([buildPurchase('monthly')]);
    await billing.purchase('lifetime');
    expect(nativeBilling.purchase).toHaveBeenCalledWith(
      PRODUCT_IDS.lifetime,
      'regular',
      null,
      null,
    );
  });

  it.each(['yearly', 'lifetime'])(
    'does not charge an account that owns %s for yearly',
    async productType => {
      const {nativeBilling, billing} = createFixture([
        buildPurchase(productType),
      ]);
      expect(await billing.purchase('yearly')).toMatchObject({productType});
      expect(nativeBilling.purchase).not.toHaveBeenCalled();
    },
  );

  it('fails for a product that the store does not sell', async () => {
    const {nativeBilling, billing} = createFixture();
    nativeBilling.queryProducts.mockResolvedValue([]);
    expect(await billing.purchase('yearly')).toBe('failed');
  });

  it('resolves to cancelled when the sheet is dismissed', async () => {
    const {nativeBilling, billing} = createFixture();
    nativeBilling.purchase.mockRejectedValue(
      buildNativeError('storekit:userCancelled'),
    );
    expect(await billing.purchase('yearly')).toBe('cancelled');
  });

  it('queries again when Play says that the product is already owned', async () => {
    const {nativeBilling, billing} = createFixture([
      buildPurchase('yearly', {state: 'pending'}),
    ]);
    nativeBilling.purchase.mockRejectedValue(buildNativeError('play:7'));
    expect(await billing.purchase('yearly')).toBe('pending');
  });

  it('rejects when the store refuses', async () => {
    const {nativeBilling, billing} = createFixture();
    nativeBilling.purchase.mockRejectedValue(buildNativeError('play:3'));
    await expect(billing.purchase('yearly')).rejects.toMatchObject({
      reason: 'refused',
    });
  });
});

describe('restore', () => {
  it('reads the purchases after synchronising', async () => {
    const {nativeBilling, billing} = createFixture();
    nativeBilling.syncPurchases.mockImplementation(async () => {
      nativeBilling.queryPurchases.mockResolvedValue([
        buildPurchase('lifetime'),
      ]);
    });
    expect(await billing.restore()).toMatchObject({
      active: true,
      productType: 'lifetime',
    });
  });

  it('rejects as cancelled when the sign-in prompt is dismissed', async () => {
    const {nativeBilling, billing} = createFixture();
    nativeBilling.syncPurchases.mockRejectedValue(
      buildNativeError('storekit:userCancelled'),
    );
    await expect(billing.restore()).rejects.toMatchObject({
      reason: 'cancelled',
    });
  });
});

it('reports store events from the start of observation until unsubscribed', () => {
  const {nativeBilling, billing} = createFixture();
  nativeBilling.startObserving.mockImplementation(
    nativeBilling.onPurchasesChange.emit,
  );
  const listener = jest.fn();
  billing.subscribe(listener)();
  nativeBilling.onPurchasesChange.emit();
  expect(listener).toHaveBeenCalledTimes(1);
});
