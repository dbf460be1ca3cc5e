import {
  buildIntroductoryOffer,
  buildProduct,
  REGULAR_OFFER,
} from '../../test/native/storeData';
import {mapOffers, selectStoreOffer} from './storeOffers';

it('orders the offers as monthly, yearly, lifetime', () => {
  const offers = mapOffers([
    buildProduct('lifetime'),
    buildProduct('yearly'),
    buildProduct('monthly'),
  ]);
  expect(offers.map(offer => offer.productType)).toEqual([
    'monthly',
    'yearly',
    'lifetime',
  ]);
});

it('omits products that are missing, unknown or without an offer', () => {
  expect(
    mapOffers([
      {productId: 'other', offers: [REGULAR_OFFER]},
      buildProduct('yearly', []),
    ]),
  ).toEqual([]);
});

it.each(['P7D', 'P1W'])(
  'shows a free %s phase as the trial, with the regular price',
  period => {
    const product = buildProduct('monthly', [
      REGULAR_OFFER,
      buildIntroductoryOffer(period),
    ]);
    expect(mapOffers([product])).toEqual([
      {productType: 'monthly', priceText: '$4.99', isTrialEligible: true},
    ]);
  },
);

it('shows no trial when the store lists only the regular offer', () => {
  expect(mapOffers([buildProduct('monthly')])[0].isTrialEligible).toBe(false);
});

it.each([
  ['a free phase of another length', buildIntroductoryOffer('P3D')],
  ['a discounted week', buildIntroductoryOffer('P1W', false)],
])('selects the regular offer over %s', (_description, promotion) => {
  const product = buildProduct('yearly', [promotion, REGULAR_OFFER]);
  expect(selectStoreOffer([product], 'yearly')).toBe(REGULAR_OFFER);
});
