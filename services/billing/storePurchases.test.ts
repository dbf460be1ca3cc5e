import {NO_ENTITLEMENT} from '../../domain/entitlement/entitlement';
import {buildPurchase} from '../../test/native/storeData';
import {mapEntitlement, mapPurchaseResult} from './storePurchases';

it('maps a subscription without an expiry date, as Play reports it', () => {
  expect(mapEntitlement([buildPurchase('monthly')])).toEqual({
    active: true,
    productType: 'monthly',
    expiresAt: null,
  });
});

it('keeps a subscription active in the grace period after its expiry date', () => {
  expect(
    mapEntitlement([buildPurchase('yearly', {expiresAtMs: 1000})]),
  ).toEqual({active: true, productType: 'yearly', expiresAt: 1000});
});

it('prefers lifetime to a running subscription', () => {
  expect(
    mapEntitlement([buildPurchase('yearly'), buildPurchase('lifetime')])
      .productType,
  ).toBe('lifetime');
});

it.each(['pending', 'suspended', 'upgraded', 'revoked'])(
  'grants nothing for a purchase in state %s',
  state => {
    expect(mapEntitlement([buildPurchase('lifetime', {state})])).toEqual(
      NO_ENTITLEMENT,
    );
  },
);

it('falls back to the subscription when lifetime is refunded', () => {
  const purchases = [
    buildPurchase('lifetime', {state: 'revoked'}),
    buildPurchase('monthly'),
  ];
  expect(mapEntitlement(purchases).productType).toBe('monthly');
});

it('grants nothing for an unknown product', () => {
  expect(
    mapEntitlement([buildPurchase('yearly', {productId: 'other'})]),
  ).toEqual(NO_ENTITLEMENT);
});

it('maps a purchase that awaits approval to pending', () => {
  expect(mapPurchaseResult([buildPurchase('yearly', {state: 'pending'})])).toBe(
    'pending',
  );
});

it('maps a purchase flow that returned nothing to failed', () => {
  expect(mapPurchaseResult([])).toBe('failed');
});
