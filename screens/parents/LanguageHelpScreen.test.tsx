import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {queryControl, tap} from '../../test/appDriver';
import {launchOnParentScreen} from '../../test/parentDriver';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

it('gives the iOS steps on iOS, and names no other platform', async () => {
  await launchOnParentScreen('Language help');
  expect(screen.getByText(/Voices › Vietnamese/)).toBeOnTheScreen();
  expect(screen.queryByText(/Android/)).toBeNull();
});

it('gives the Android steps first on Android, and the iOS steps on request', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await launchOnParentScreen('Language help');
  expect(screen.getByText(/Android 13 or later/)).toBeOnTheScreen();
  await tap('Show iPhone steps');
  expect(screen.getByText(/Voices › Vietnamese/)).toBeOnTheScreen();
  expect(queryControl('Open Settings')).toBeNull();
});

it('opens the settings of the app', async () => {
  const device = await launchOnParentScreen('Language help');
  await tap('Open Settings');
  expect(device.system.settingsOpenCount).toBe(1);
});
