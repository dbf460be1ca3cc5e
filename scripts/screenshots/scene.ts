import {expect} from '@playwright/test';
import path from 'node:path';
import {TOUCH_TARGETS} from '../../config/theme';
import {test} from '../../test/e2e/fixtures';
import {auditPage} from './auditPage';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
/** Lets pictures decode and the staff finish its slide. */
const SETTLE_MS = 400;

/** A walk through the app that saves `capture(name)` as build/screenshots/DEVICE-LANGUAGE/NAME.png, and audits each capture. */
export const scene = test.extend<{capture(name: string): Promise<void>}>({
  capture: async ({app, page}, provide, {project}) => {
    await provide(async name => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
        animations: 'disabled',
      });
      const rules = {
        hearAgainLabel: app.t('common.hearAgain'),
        minTargetSize: TOUCH_TARGETS,
      };
      expect
        .soft(await page.evaluate(auditPage, rules), `${project.name}/${name}`)
        .toEqual([]);
    });
  },
});
