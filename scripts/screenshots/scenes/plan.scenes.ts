import type {FakeBillingSwitches} from '../../../dev/billing.fake';
import type {PreviewOptions} from '../../../dev/previewOptions';
import type {ProductType} from '../../../domain/entitlement/entitlement';
import {
  applyStoreAnswer,
  EMPTY_ENTITLEMENT_CACHE,
} from '../../../domain/entitlement/entitlementCache';
import type {PreviewDriver} from '../../../test/e2e/previewDriver';
import {scene} from '../scene';

const DAY_MS = 24 * 60 * 60 * 1000;
const DONG_PRICES = {
  monthly: '129.000 ₫',
  yearly: '799.000 ₫',
  lifetime: '1.799.000 ₫',
};

async function configureBilling(
  app: PreviewDriver,
  switches: Partial<FakeBillingSwitches>,
) {
  await app.page.evaluate(
    changes => window.previewServices.billing.configure(changes),
    switches,
  );
}

async function setOwnedProduct(
  app: PreviewDriver,
  productType: ProductType | 'none',
) {
  await app.page.evaluate(
    product => window.previewServices.billing.setOwnedProduct(product),
    productType,
  );
}

async function openPlan(app: PreviewDriver, options: PreviewOptions = {}) {
  await app.launchAsChild(options);
  if (scene.info().project.name.endsWith('-vi')) {
    await configureBilling(app, {priceTexts: DONG_PRICES});
  }
  await app.openParentArea();
  await app.tap(new RegExp(`^${app.t('parentsHome.links.LearningPlan')}`));
}

/** The purchase button follows the offers, and is the only button that names a price. */
async function tapPurchaseButton(app: PreviewDriver) {
  await app.page.getByRole('button', {name: /[$₫]/}).click();
}

async function selectLifetime(app: PreviewDriver) {
  await app.tap(new RegExp(`^${app.t('plan.products.lifetime.name')},`));
}

function createOfflineSubscriber(offlineDayCount: number): PreviewOptions {
  const cache = applyStoreAnswer(
    EMPTY_ENTITLEMENT_CACHE,
    {active: true, productType: 'monthly', expiresAt: null},
    Date.now() - offlineDayCount * DAY_MS,
  );
  return {
    billing: {isOffline: true},
    storedEntries: {'family/entitlement': JSON.stringify(cache)},
  };
}

scene('buying a plan', async ({app, capture}) => {
  const {t} = app;
  await openPlan(app);
  await capture('plan-offers');
  await app.tap(t('plan.restore'));
  await capture('plan-nothing-to-restore');

  const attempts: Record<string, Partial<FakeBillingSwitches>> = {
    'purchase-offline': {isOffline: true},
    'purchase-refused': {isOffline: false, isRefusing: true},
    cancelled: {isRefusing: false, purchaseOutcome: 'cancelled'},
    pending: {purchaseOutcome: 'pending'},
    purchased: {purchaseOutcome: 'purchased'},
  };
  for (const [name, switches] of Object.entries(attempts)) {
    await configureBilling(app, switches);
    await tapPurchaseButton(app);
    await capture(`plan-${name}`);
  }

  await setOwnedProduct(app, 'none');
  await capture('plan-lapsed');
  await configureBilling(app, {delayMs: 60_000});
  await tapPurchaseButton(app);
  await capture('plan-purchasing');
});

scene('restoring and changing a plan', async ({app, capture}) => {
  const {t} = app;
  await openPlan(app, {plan: 'monthly', billing: {needsRestore: true}});
  await selectLifetime(app);
  await capture('plan-offers-no-trial');
  await app.tap(t('plan.restore'));
  await capture('plan-restored');
  await app.tap(t('plan.change'));
  await selectLifetime(app);
  await capture('plan-lifetime-warning');
  await tapPurchaseButton(app);
  await capture('plan-lifetime');
});

scene('a store that does not answer', async ({app, capture}) => {
  const retryLabel = app.t('common.tryAgain');
  await openPlan(app, {billing: {isRefusing: true}});
  await capture('plan-refused');
  await configureBilling(app, {isOffline: true});
  await app.tap(retryLabel);
  await capture('plan-offline');
  await configureBilling(app, {delayMs: 60_000});
  await app.tap(retryLabel);
  await capture('plan-loading');
  await app.getControl(retryLabel).waitFor();
  await capture('plan-timeout');
});

scene('a subscription offline for 2 days', async ({app, capture}) => {
  await openPlan(app, createOfflineSubscriber(2));
  await capture('plan-active-offline');
});

scene(
  'a subscription offline for 8 days, and the legal texts',
  async ({app, capture}) => {
    const {t} = app;
    await openPlan(app, createOfflineSubscriber(8));
    await capture('plan-unverified');
    await app.tap(t('privacy.sections.privacy'));
    await capture('privacy-policy');
    for (const section of ['terms', 'credits'] as const) {
      await app.page
        .getByRole('radio', {name: t(`privacy.sections.${section}`)})
        .click();
      await capture(`privacy-${section}`);
    }
  },
);
