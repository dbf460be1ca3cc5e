import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {createI18n} from '../../config/i18n/createI18n';
import {TITLED_CONTENT} from '../../content/titledContent';
import type {PreviewOptions} from '../../dev/previewOptions';
import devices from '../../dev/server/devices.json';
import type {Language} from '../../domain/language';
import {solveGateQuestion} from '../solveGateQuestion';
import {installVirtualPiano} from './virtualPiano';

export type DeviceName = keyof typeof devices;

const CONTROL_ROLES = ['radio', 'checkbox', 'switch', 'link', 'tab'] as const;
const KEY_INTERVAL_MS = 60;

/** Drives the preview's production build in a browser, in one language and at one device's size. */
export function createPreviewDriver(
  page: Page,
  deviceName: DeviceName,
  language: Language,
) {
  const t: TFunction = createI18n(language, TITLED_CONTENT).t;
  const {insets, ...viewport} = devices[deviceName];

  /** Finds a visible control by its accessibility label. */
  function getControl(name: string | RegExp): Locator {
    const options = {name, exact: true};
    return CONTROL_ROLES.reduce(
      (locator, role) => locator.or(page.getByRole(role, options)),
      page.getByRole('button', options),
    );
  }

  async function tap(name: string | RegExp) {
    await getControl(name).click();
  }

  async function launch(options: PreviewOptions = {}) {
    await page.setViewportSize(viewport);
    await page.addInitScript(installVirtualPiano);
    const query = new URLSearchParams({
      options: JSON.stringify({insets, language, ...options}),
    });
    await page.goto(`/preview/frame?production&${query}`);
    await page.getByRole('heading').first().waitFor({timeout: 0});
  }

  async function passGate() {
    const question = await page
      .getByRole('heading', {name: / (times|nhân) /})
      .innerText();
    await tap(String(solveGateQuestion(question)));
  }

  return {
    page,
    t,
    getControl,
    tap,
    launch,
    passGate,
    /** Launches on the first child's land map. */
    async launchAsChild(options: PreviewOptions = {}) {
      await launch({family: 'newChild', ...options});
      await page.getByRole('button').nth(1).click();
      await getControl(t('map.parents')).waitFor();
    },
    /** From the land map. */
    async openParentArea() {
      await tap(t('map.parents'));
      await passGate();
    },
    /** Plays keys one after another through the screen input source. */
    async playKeys(midiNotes: readonly number[]) {
      for (const midi of midiNotes) {
        await page.evaluate(key => {
          window.previewServices.inputs.screen.pressKey(key);
          window.previewServices.inputs.screen.releaseKey(key);
        }, midi);
        await page.waitForTimeout(KEY_INTERVAL_MS);
      }
    },
    connectPiano: () => page.evaluate(() => window.virtualPiano.connect()),
    disconnectPiano: () =>
      page.evaluate(() => window.virtualPiano.disconnect()),
    sendMidiBytes: (bytes: number[]) =>
      page.evaluate(data => window.virtualPiano.send(data), bytes),
  };
}

export type PreviewDriver = ReturnType<typeof createPreviewDriver>;
