import {useLocales} from 'expo-localization';
import type {i18n as I18n} from 'i18next';
import {useEffect, useState} from 'react';
import {createI18n, selectLanguage} from '@/utils/i18n/createI18n';

/** Returns one i18next instance whose language follows the device. Android changes it without a restart. */
export function useDeviceI18n(): I18n {
  const language = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  return i18n;
}
