import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeBilling} from '../../../dev/billing.fake';
import {BillingError} from '../../../services/billing/BillingService';
import {
  advanceTime,
  applyEvent,
  pressBack,
  queryControl,
  setLifecycle,
  tap,
} from '../../../test/appDriver';
import {
  createStoreAccount,
  FREE_LAND_COMPLETE,
  launchOnLearningPlan,
  queryPrices,
  returnToMap,
  YEARLY_TRIAL_BUTTON,
} from '../../../test/planDriver';

jest.useFakeTimers();

const SLOW_STORE_MS = 40_000;

describe('the offers', () => {
  it('state prices, the trial, renewal, and what is free and paid', async () => {
    await launchOnLearningPlan();
    expect(
      queryControl('Monthly, $4.99 a month, 7 days free'),
    ).not.toBeChecked();
    expect(queryControl('Yearly, $29.99 a year, 7 days free')).toBeChecked();
    expect(queryControl('Lifetime, $69.99 once')).not.toBeChecked();
    for (const text of [
      /^7 days free, then \$29.99 a year. Renews automatically until you cancel/,
      '180 more piano lessons',
      '6 more lands',
      '15 more songs',
      'All 56 stickers',
      'Always free: land 1 (30 lessons), 4 songs, 3 games, 8 stickers.',
      /^Land 2 opens only after land 1/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('mention no trial to an account that has had one', async () => {
    await launchOnLearningPlan({
      billing: createStoreAccount('none', {isTrialEligible: false}),
    });
    expect(queryControl('Subscribe for $29.99 a year')).toBeEnabled();
    expect(screen.queryByText(/days free|Try free/)).toBeNull();
  });

  it('select another plan when the store does not sell the yearly one', async () => {
    const billing = createFakeBilling();
    const offers = await billing.getOffers();
    jest.spyOn(billing, 'getOffers').mockResolvedValue(offers.slice(-1));
    await launchOnLearningPlan({billing});
    expect(queryControl('Buy for $69.99')).toBeEnabled();
  });

  it('time out after 15 seconds, and still show a later answer', async () => {
    await launchOnLearningPlan({
      billing: createStoreAccount('none', {delayMs: SLOW_STORE_MS}),
    });
    await advanceTime(14_000);
    expect(screen.getByText('Getting prices')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.getByText('The store is taking too long')).toBeOnTheScreen();
    await advanceTime(SLOW_STORE_MS);
    expect(queryControl(YEARLY_TRIAL_BUTTON)).toBeEnabled();
  });

  it.each([
    ['No connection', {isOffline: true}],
    ['The store is not available', {isRefusing: true}],
  ])('show "%s" and load on retry', async (title, switches) => {
    const {billing} = await launchOnLearningPlan({
      billing: createStoreAccount('none', switches),
    });
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(queryPrices()).toEqual([]);
    billing.configure({isOffline: false, isRefusing: false});
    await tap('Try again');
    expect(queryControl(YEARLY_TRIAL_BUTTON)).toBeEnabled();
  });

  it('load again when the parent returns from turning on the network', async () => {
    const device = await launchOnLearningPlan({
      billing: createStoreAccount('none', {isOffline: true}),
    });
    device.billing.configure({isOffline: false});
    await setLifecycle(device, 'active');
    expect(queryControl(YEARLY_TRIAL_BUTTON)).toBeEnabled();
  });

  it.each([
    ['Terms of use', 'Subscriptions and the free trial'],
    ['Privacy policy', 'The microphone'],
  ])('link to the %s', async (label, heading) => {
    await launchOnLearningPlan();
    await tap(label);
    expect(screen.getByRole('heading', {name: heading})).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it.each([
    ['monthly', /^Monthly/, 'Try free, then $4.99 a month'],
    ['lifetime', /^Lifetime/, 'Buy for $69.99'],
  ])(
    'buys the selected %s plan',
    async (productType, offerLabel, buttonLabel) => {
      await launchOnLearningPlan();
      await tap(offerLabel);
      await tap(buttonLabel);
      expect(
        screen.getByText(`Your ${productType} plan is active`),
      ).toBeOnTheScreen();
      expect(screen.getByText(/^Thank you/)).toBeOnTheScreen();
    },
  );

  it.each([
    [/^Cancelled/, {purchaseOutcome: 'cancelled'} as const],
    [/^Waiting for approval/, {purchaseOutcome: 'pending'} as const],
    [/could not be reached/, {isOffline: true}],
    [/^The store refused/, {isRefusing: true}],
  ])(
    'shows %s, grants nothing and leaves the buttons enabled',
    async (message, switches) => {
      const {billing} = await launchOnLearningPlan();
      billing.configure(switches);
      await tap(YEARLY_TRIAL_BUTTON);
      expect(screen.getByRole('alert', {name: message})).toBeOnTheScreen();
      expect(screen.getByText('Free version')).toBeOnTheScreen();
      expect(queryControl(YEARLY_TRIAL_BUTTON)).toBeEnabled();
      expect(queryControl('Restore purchases')).toBeEnabled();
    },
  );

  it('shows a failed result as a refusal', async () => {
    const {billing} = await launchOnLearningPlan();
    jest.spyOn(billing, 'purchase').mockResolvedValue('failed');
    await tap(YEARLY_TRIAL_BUTTON);
    expect(screen.getByText(/^The store refused/)).toBeOnTheScreen();
  });

  it('completes when a pending approval arrives', async () => {
    const {billing} = await launchOnLearningPlan({
      billing: createStoreAccount('none', {purchaseOutcome: 'pending'}),
    });
    await tap(YEARLY_TRIAL_BUTTON);
    await applyEvent(() => billing.setOwnedProduct('yearly'));
    expect(screen.getByText(/^Thank you/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Waiting for approval/)).toBeNull();
  });

  it('starts once for two taps in one frame, and for a tap after reopening the screen', async () => {
    const {billing} = await launchOnLearningPlan();
    billing.configure({delayMs: SLOW_STORE_MS});
    const button = screen.getByRole('button', {name: YEARLY_TRIAL_BUTTON});
    await applyEvent(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    billing.configure({delayMs: 0});
    await pressBack();
    await tap(/^Learning Plan/);
    await tap(YEARLY_TRIAL_BUTTON);
    expect(screen.getByText(/^Waiting for the store/)).toBeOnTheScreen();
    expect(billing.purchaseRequests).toEqual(['yearly']);
  });

  it('has no timeout, and is applied after the screen is left', async () => {
    const {billing} = await launchOnLearningPlan({
      children: FREE_LAND_COMPLETE,
    });
    billing.configure({delayMs: SLOW_STORE_MS});
    await tap(YEARLY_TRIAL_BUTTON);
    await advanceTime(20_000);
    expect(screen.getByText(/^Waiting for the store/)).toBeOnTheScreen();
    await returnToMap();
    await advanceTime(SLOW_STORE_MS);
    expect(queryControl('Play Maple Woods')).toBeOnTheScreen();
  });

  it('is not overwritten by a slow query that started before it', async () => {
    const device = await launchOnLearningPlan();
    device.billing.configure({delayMs: SLOW_STORE_MS});
    await setLifecycle(device, 'active');
    device.billing.configure({delayMs: 0});
    await tap(YEARLY_TRIAL_BUTTON);
    await advanceTime(SLOW_STORE_MS);
    expect(screen.getByText('Your yearly plan is active')).toBeOnTheScreen();
    expect(screen.queryByText(/could not be reached/)).toBeNull();
  });

  it('does not repeat its outcome on the next visit', async () => {
    await launchOnLearningPlan({
      billing: createStoreAccount('none', {purchaseOutcome: 'cancelled'}),
    });
    await tap(YEARLY_TRIAL_BUTTON);
    await pressBack();
    await tap(/^Learning Plan/);
    expect(screen.queryByText(/^Cancelled/)).toBeNull();
  });
});

describe('Restore purchases', () => {
  it('says when there is nothing to restore', async () => {
    await launchOnLearningPlan();
    await tap('Restore purchases');
    expect(screen.getByText(/^No plan to restore/)).toBeOnTheScreen();
  });

  it('keeps the plan when the sign-in is cancelled', async () => {
    const {billing} = await launchOnLearningPlan({
      billing: createFakeBilling('yearly'),
    });
    jest
      .spyOn(billing, 'restore')
      .mockRejectedValue(new BillingError('cancelled'));
    await tap('Restore purchases');
    expect(screen.getByText(/^Cancelled/)).toBeOnTheScreen();
    expect(screen.getByText('Plan active')).toBeOnTheScreen();
  });

  it('is applied after the screen is left', async () => {
    const billing = createStoreAccount('lifetime', {needsRestore: true});
    await launchOnLearningPlan({billing, children: FREE_LAND_COMPLETE});
    billing.configure({delayMs: SLOW_STORE_MS});
    await tap('Restore purchases');
    await returnToMap();
    await advanceTime(SLOW_STORE_MS);
    expect(queryControl('Play Maple Woods')).toBeOnTheScreen();
  });
});

describe('with a subscription', () => {
  const launchAsSubscriber = () =>
    launchOnLearningPlan({billing: createFakeBilling('monthly')});

  it('shows the renewal date and opens the store to manage it', async () => {
    jest.setSystemTime(new Date(2027, 0, 11, 16));
    const {billing} = await launchAsSubscriber();
    expect(
      screen.getByText(/^It renews on February 10, 2027/),
    ).toBeOnTheScreen();
    await tap('Manage subscription');
    expect(billing.managedProducts).toEqual(['monthly']);
  });

  it('says when subscription management cannot open', async () => {
    const {billing} = await launchAsSubscriber();
    jest
      .spyOn(billing, 'openSubscriptionManagement')
      .mockRejectedValue(new BillingError('offline'));
    await tap('Manage subscription');
    expect(screen.getByText(/Go online and try again/)).toBeOnTheScreen();
  });

  it('offers only the other plans, and returns to the status on back', async () => {
    await launchAsSubscriber();
    await tap('Change plan');
    expect(queryControl(/^Monthly/)).toBeNull();
    expect(
      screen.getByText(/replaces your current subscription/),
    ).toBeOnTheScreen();
    await pressBack();
    expect(screen.getByText('Your monthly plan is active')).toBeOnTheScreen();
  });

  it('warns before and after buying lifetime, and links to management', async () => {
    const {billing} = await launchAsSubscriber();
    await tap('Change plan');
    await tap(/^Lifetime/);
    expect(
      screen.getByText(/does not stop your subscription/),
    ).toBeOnTheScreen();
    await tap('Manage subscription');
    await tap('Buy for $69.99');
    expect(screen.getByText(/subscription is still running/)).toBeOnTheScreen();
    await tap('Manage subscription');
    expect(billing.managedProducts).toEqual(['monthly', 'monthly']);
  });

  it('shows a lapse and the offers again', async () => {
    const {billing} = await launchAsSubscriber();
    await applyEvent(() => billing.setOwnedProduct('none'));
    expect(screen.getByText(/^Your plan has ended/)).toBeOnTheScreen();
    expect(queryControl('Subscribe for $29.99 a year')).toBeEnabled();
  });
});
