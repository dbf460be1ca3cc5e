import {useTranslation} from 'react-i18next';
import {LANGUAGES, type Language} from '../../domain/language';

/** Returns the interface language, for content that carries its own translations. */
export function useLanguage(): Language {
  const {i18n} = useTranslation();
  return LANGUAGES.find(language => language === i18n.language) ?? 'en';
}
