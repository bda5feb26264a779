// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import {createInstance, type i18n as I18n} from 'i18next';
import {en} from './locales/en/en';
import {ja} from './locales/ja/ja';
import type {Language} from './types/Language';

/** Returns the first supported language among the device's preferred ones, or English. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find((code) => code === 'en' || code === 'ja') ?? 'en';
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: {en: {translation: en}, ja: {translation: ja}},
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
