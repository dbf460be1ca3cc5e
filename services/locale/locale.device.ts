import {findBestLanguageTag, uses24HourClock} from 'react-native-localize';
import {LANGUAGES} from '../../domain/language';
import type {LocaleService} from './LocaleService';

export const deviceLocale: LocaleService = {
  getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  uses24HourClock,
};
