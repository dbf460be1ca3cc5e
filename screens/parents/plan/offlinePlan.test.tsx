import {screen} from '@testing-library/react-native';
import {createFakeBilling} from '../../../dev/billing.fake';
import type {ProductType} from '../../../domain/entitlement/entitlement';
import {
  advanceTime,
  applyEvent,
  launchAsChild,
  pressBack,
  queryControl,
  restartApp,
  setLifecycle,
  tap,
} from '../../../test/appDriver';
import {
  FREE_LAND_COMPLETE,
  openLearningPlan,
  shiftWallClock,
} from '../../../test/planDriver';
import type {TestDevice} from '../../../test/testDevice';
import {REFRESH_INTERVAL_MS} from './usePeriodicEntitlementRefresh';

jest.useFakeTimers();

const DAY_MS = 24 * 60 * 60 * 1000;
const OPEN_LAND = 'Play Maple Woods';
const PAID_LOCKED_LAND = 'Maple Woods, ask a grown-up';

function launchWithPlan(productType: ProductType) {
  return launchAsChild({
    billing: createFakeBilling(productType),
    children: FREE_LAND_COMPLETE,
  });
}

async function launchAndGoOffline(productType: ProductType) {
  const device = await launchWithPlan(productType);
  device.billing.configure({isOffline: true});
  return device;
}

async function restartAfterDays(device: TestDevice, dayCount: number) {
  shiftWallClock(device, dayCount * DAY_MS);
  await restartApp(device);
  await tap('Mai');
}

it.each([
  ['offline', {isOffline: true}],
  ['refusing', {isRefusing: true}],
  ['not answering', {delayMs: DAY_MS}],
])('keeps a subscription while the store is %s', async (_state, switches) => {
  const device = await launchWithPlan('monthly');
  device.billing.configure(switches);
  await restartAfterDays(device, 5);
  await advanceTime(15_000);
  expect(queryControl(OPEN_LAND)).toBeOnTheScreen();
  await openLearningPlan();
  expect(screen.getByText(/Go online within 2 days/)).toBeOnTheScreen();
});

it('locks a subscription after 7 offline days, and says why', async () => {
  await restartAfterDays(await launchAndGoOffline('yearly'), 7);
  expect(queryControl(PAID_LOCKED_LAND)).toBeOnTheScreen();
  await openLearningPlan();
  expect(screen.getByText(/has not confirmed your plan/)).toBeOnTheScreen();
});

it('opens the subscription again when the store answers', async () => {
  const device = await launchAndGoOffline('yearly');
  await restartAfterDays(device, 30);
  device.billing.configure({isOffline: false});
  await setLifecycle(device, 'active');
  expect(queryControl(OPEN_LAND)).toBeOnTheScreen();
});

it('keeps lifetime after ten offline years', async () => {
  await restartAfterDays(await launchAndGoOffline('lifetime'), 3653);
  expect(queryControl(OPEN_LAND)).toBeOnTheScreen();
});

it('gains nothing from a clock that is set back between launches', async () => {
  const device = await launchAndGoOffline('yearly');
  for (const dayCount of [4, -100, 4]) {
    await restartAfterDays(device, dayCount);
  }
  expect(queryControl(PAID_LOCKED_LAND)).toBeOnTheScreen();
});

describe('while the app stays open', () => {
  it('locks a subscription after 7 offline days', async () => {
    await launchAndGoOffline('yearly');
    await advanceTime(7 * DAY_MS - REFRESH_INTERVAL_MS);
    expect(queryControl(OPEN_LAND)).toBeOnTheScreen();
    await advanceTime(2 * REFRESH_INTERVAL_MS);
    expect(queryControl(PAID_LOCKED_LAND)).toBeOnTheScreen();
  });

  it('counts the time that setting the clock back hides', async () => {
    const device = await launchAndGoOffline('yearly');
    await restartAfterDays(device, 6.99);
    shiftWallClock(device, -DAY_MS);
    await advanceTime(REFRESH_INTERVAL_MS);
    expect(queryControl(PAID_LOCKED_LAND)).toBeOnTheScreen();
  });

  it('keeps an online subscription beyond 7 days', async () => {
    await launchWithPlan('yearly');
    await advanceTime(8 * DAY_MS);
    expect(queryControl(OPEN_LAND)).toBeOnTheScreen();
  });
});

describe('a lapse', () => {
  /** Sample progress is written without a plan, so land 2's 8 stickers start withheld. */
  const TWO_LANDS_COMPLETE = [{name: 'Mai', passedLessonCount: 60}];
  const PAID_STICKER = 'Giant Acorn';

  it('locks paid lands, and keeps progress and stickers', async () => {
    const billing = createFakeBilling('monthly');
    await launchAsChild({billing, children: TWO_LANDS_COMPLETE});
    await applyEvent(() => billing.setOwnedProduct('none'));
    expect(queryControl(PAID_LOCKED_LAND)).toBeOnTheScreen();
    await tap('Stickers');
    await tap('Re the Fox');
    expect(screen.getByLabelText(PAID_STICKER)).toBeOnTheScreen();
    await pressBack();
    await applyEvent(() => billing.setOwnedProduct('monthly'));
    expect(queryControl('Play Lantern Town')).toBeOnTheScreen();
  });

  it('withholds stickers until the plan returns', async () => {
    const {billing} = await launchAsChild({children: TWO_LANDS_COMPLETE});
    await tap('Stickers');
    await tap('Re the Fox');
    expect(screen.queryByLabelText(PAID_STICKER)).toBeNull();
    await applyEvent(() => billing.setOwnedProduct('yearly'));
    expect(screen.getByLabelText(PAID_STICKER)).toBeOnTheScreen();
  });
});
