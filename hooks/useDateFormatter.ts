import {useCallback} from 'react';
import {formatDate, type DateFormat} from '@/utils/i18n/formatDate';
import {useLanguage} from './useLanguage';

export function useDateFormatter(): (isoDate: string, dateFormat: DateFormat) => string {
  const language = useLanguage();
  return useCallback((isoDate, dateFormat) => formatDate(isoDate, dateFormat, language), [language]);
}
