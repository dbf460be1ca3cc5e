import {screen} from '@testing-library/react-native';
import {LEGAL_URLS} from '../../../config/legal';
import type {Language} from '../../../domain/language';
import {
  launchAsChild,
  openParentArea,
  queryControl,
  tap,
} from '../../../test/appDriver';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const PRIVACY_URL = 'https://example.com/privacy';

async function launchOnPrivacy(language: Language = 'en') {
  const device = await launchAsChild({language});
  await openParentArea();
  await tap(/^(Privacy and credits|Riêng tư, bản quyền)/);
  return device;
}

it.each([
  ['en', /never stored or sent/, 'Terms of use', /renew automatically/],
  ['vi', /không bao giờ được lưu/, 'Điều khoản', /tự động gia hạn/],
] as const)(
  'shows the policy and the terms in %s',
  async (language, policyText, termsLabel, termsText) => {
    await launchOnPrivacy(language);
    expect(screen.getByText(policyText)).toBeOnTheScreen();
    await tap(termsLabel);
    expect(screen.getByText(termsText)).toBeOnTheScreen();
  },
);

it('credits the piano, the fonts, the songs and the libraries', async () => {
  await launchOnPrivacy();
  await tap('Credits');
  for (const text of [
    /Alexander Holm.*CC BY 3.0.*Modified/,
    /Bravura: Copyright/,
    /Ode to Joy · Beethoven/,
    /zustand · MIT/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('links only to a public page whose address is set', async () => {
  jest.replaceProperty(LEGAL_URLS, 'privacy', PRIVACY_URL);
  jest.replaceProperty(LEGAL_URLS, 'terms', null);
  const {system} = await launchOnPrivacy();
  await tap('Read on the web');
  expect(system.openedUrls).toEqual([PRIVACY_URL]);
  await tap('Terms of use');
  expect(queryControl('Read on the web')).toBeNull();
});

it('shows the address when the page cannot be opened', async () => {
  jest.replaceProperty(LEGAL_URLS, 'privacy', PRIVACY_URL);
  const {links} = await launchOnPrivacy();
  jest.spyOn(links, 'openUrl').mockRejectedValue(new Error('No browser'));
  await tap('Read on the web');
  expect(screen.getByRole('alert')).toHaveTextContent(PRIVACY_URL, {
    exact: false,
  });
});
