import {defineConfig} from '@playwright/test';
import {BROWSER_SETUP} from './test/e2e/browserSetup';

export default defineConfig({
  ...BROWSER_SETUP,
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  outputDir: 'build/e2e',
  timeout: 120_000,
  expect: {timeout: 20_000},
  // The microphone test plays in real time, so it needs the processor to itself.
  workers: 1,
  reporter: 'list',
});
