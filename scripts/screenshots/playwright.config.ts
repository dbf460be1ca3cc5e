import {defineConfig} from '@playwright/test';
import devices from '../../dev/server/devices.json';
import {LANGUAGES} from '../../domain/language';
import {BROWSER_SETUP} from '../../test/e2e/browserSetup';
import type {PreviewSettings} from '../../test/e2e/fixtures';
import type {DeviceName} from '../../test/e2e/previewDriver';

const DEVICE_NAMES = Object.keys(devices) as DeviceName[];

export default defineConfig<PreviewSettings>({
  ...BROWSER_SETUP,
  use: {...BROWSER_SETUP.use, actionTimeout: 20_000},
  testDir: 'scenes',
  testMatch: '*.scenes.ts',
  outputDir: `../../build/screenshot-failures/${process.ppid}`,
  timeout: 180_000,
  fullyParallel: true,
  reporter: 'dot',
  projects: DEVICE_NAMES.flatMap(deviceName =>
    LANGUAGES.map(language => ({
      name: `${deviceName}-${language}`,
      use: {
        deviceName,
        language,
        deviceScaleFactor: deviceName.startsWith('tablet') ? 1 : 2,
      },
    })),
  ),
});
