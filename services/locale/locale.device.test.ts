import {findBestLanguageTag} from 'react-native-localize';
import {deviceLocale} from './locale.device';

jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(),
  uses24HourClock: jest.fn(),
}));

it('follows a change of the preferred language', () => {
  findBestLanguageTag
    .mockReturnValueOnce({languageTag: 'en'})
    .mockReturnValueOnce({languageTag: 'vi'});
  expect([deviceLocale.getLanguage(), deviceLocale.getLanguage()]).toEqual([
    'en',
    'vi',
  ]);
});

it('falls back to English when no preferred language is supported', () => {
  findBestLanguageTag.mockReturnValue(undefined);
  expect(deviceLocale.getLanguage()).toBe('en');
});
