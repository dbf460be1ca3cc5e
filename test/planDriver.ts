import {screen} from '@testing-library/react-native';
import {createFakeBilling, type FakeBillingSwitches} from '../dev/billing.fake';
import type {ProductType} from '../domain/entitlement/entitlement';
import {launchAsChild, openParentArea, pressBack, tap} from './appDriver';
import type {TestDevice, TestDeviceOptions} from './testDevice';

export const YEARLY_TRIAL_BUTTON = 'Try free, then $29.99 a year';
export const FREE_LAND_COMPLETE = [{name: 'Mai', passedLessonCount: 30}];

export function createStoreAccount(
  ownedProduct: ProductType | 'none',
  switches: Partial<FakeBillingSwitches>,
) {
  const billing = createFakeBilling(ownedProduct);
  billing.configure(switches);
  return billing;
}

/** From the land map. */
export async function openLearningPlan() {
  await openParentArea();
  await tap(/^(Learning Plan|Gói học)/);
}

export async function launchOnLearningPlan(options?: TestDeviceOptions) {
  const device = await launchAsChild(options);
  await openLearningPlan();
  return device;
}

/** From the Learning Plan. */
export async function returnToMap() {
  await pressBack();
  await pressBack();
}

/** Moves the wall clock only, as a clock change or device sleep does. */
export function shiftWallClock({clock}: TestDevice, offsetMs: number) {
  clock.setDate(new Date(clock.getDate().getTime() + offsetMs));
}

export function queryPrices() {
  return screen.queryAllByText(/\$\d/, {includeHiddenElements: true});
}
