import {test as baseTest, expect} from '@playwright/test';
import type {Language} from '../../domain/language';
import {
  createPreviewDriver,
  type DeviceName,
  type PreviewDriver,
} from './previewDriver';

export interface PreviewSettings {
  deviceName: DeviceName;
  language: Language;
}

/** Provides `app`, and fails any test whose page throws. */
export const test = baseTest.extend<PreviewSettings & {app: PreviewDriver}>({
  deviceName: ['phone', {option: true}],
  language: ['en', {option: true}],
  app: async ({page, deviceName, language}, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(createPreviewDriver(page, deviceName, language));
    expect(pageErrors).toEqual([]);
  },
});
