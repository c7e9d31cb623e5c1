import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import { LANGUAGES, type Language } from '../../domain/common/fields';
import en from './locales/en.json';
import ko from './locales/ko.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const phoneLanguage = (): Language =>
  findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: phoneLanguage(),
  resources: { en: { translation: en }, ko: { translation: ko } },
  // React Native draws text as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});
