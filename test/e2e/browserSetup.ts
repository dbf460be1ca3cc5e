import type {PlaywrightTestConfig} from '@playwright/test';
import {execSync} from 'node:child_process';
import path from 'node:path';

const PORT = process.env.PREVIEW_PORT ?? '8081';
const PREVIEW_ORIGIN = `http://127.0.0.1:${PORT}`;
const FIRST_BUILD_TIMEOUT_MS = 600_000;

export const CHROMIUM_ARGUMENTS = [
  '--autoplay-policy=no-user-gesture-required',
  '--disable-background-networking',
  '--disable-component-update',
];

/** Uses the system's Chromium, and starts the preview's server unless it is already running. */
export const BROWSER_SETUP = {
  use: {
    baseURL: PREVIEW_ORIGIN,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execSync('command -v chromium').toString().trim(),
      args: CHROMIUM_ARGUMENTS,
    },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT} --no-interactive`,
    cwd: path.join(__dirname, '../..'),
    url: `${PREVIEW_ORIGIN}/preview`,
    reuseExistingServer: true,
    timeout: FIRST_BUILD_TIMEOUT_MS,
  },
  globalSetup: path.join(__dirname, 'buildPreviewBundle.ts'),
} satisfies PlaywrightTestConfig;
