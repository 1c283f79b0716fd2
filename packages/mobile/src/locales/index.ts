// Creates the translation instance, with keys typed after the English texts.
import { createInstance, type i18n as I18n } from 'i18next';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'de';

/** Returns the supported language for a BCP 47 `languageTag`. */
export function resolveLanguage(languageTag: string): Language {
  return languageTag.startsWith('de') ? 'de' : 'en';
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: en }, de: { translation: de } },
    // React renders interpolated values as text.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
