import {useTranslation} from 'react-i18next';
import {selectLanguage} from '@/utils/i18n/createI18n';
import type {Language} from '@/utils/i18n/types/Language';

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}
