// Hermes has no Intl.PluralRules, and i18next reads it on import.
import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import type {Titled} from '../../domain/course';
import {LANGUAGES, type Language} from '../../domain/language';
import {en} from './en';
import {vi} from './vi';

const TRANSLATIONS: Record<Language, typeof en> = {en, vi};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en & {titles: Record<string, string>}};
  }
}

function createResource(language: Language, titledItems: readonly Titled[]) {
  const titles = titledItems.map(item => [item.titleKey, item.title[language]]);
  return {
    translation: {...TRANSLATIONS[language], ...Object.fromEntries(titles)},
  };
}

/** Creates an instance with the interface texts, and the title of each of `titledItems` under its `titleKey`. */
export function createI18n(
  language: Language,
  titledItems: readonly Titled[] = [],
): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map(code => [code, createResource(code, titledItems)]),
    ),
    // React Native renders no HTML, and a child's name must appear as typed.
    interpolation: {escapeValue: false},
  });
  return instance;
}
