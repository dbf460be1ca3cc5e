import {launchAsChild, openParentArea, tap} from './appDriver';
import type {TestDevice, TestDeviceOptions} from './testDevice';

/** Launches, passes the gate, and opens the screen behind the Parents home card `linkLabel`. */
export async function launchOnParentScreen(
  linkLabel: string,
  options?: TestDeviceOptions,
): Promise<TestDevice> {
  const device = await launchAsChild(options);
  await openParentArea();
  await tap(linkLabel);
  return device;
}
