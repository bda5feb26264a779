import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {ja} from 'date-fns/locale/ja';
import {parseISO} from 'date-fns/parseISO';
import type {Language} from './types/Language';

const LOCALES = {en: enUS, ja};

const PATTERNS = {
  year: {en: 'yyyy', ja: 'yyyy年'},
  month: {en: 'MMMM', ja: 'M月'},
  monthInitial: {en: 'MMMMM', ja: 'M'},
  yearMonth: {en: 'MMMM yyyy', ja: 'yyyy年M月'},
  monthDay: {en: 'MMM d', ja: 'M月d日'},
  yearMonthDay: {en: 'MMM d, yyyy', ja: 'yyyy年M月d日'},
  weekdayInitial: {en: 'EEEEE', ja: 'EEEEE'},
  weekdayMonthDay: {en: 'EEE, MMM d', ja: 'M月d日（EEE）'},
  fullDate: {en: 'EEEE, MMMM d, yyyy', ja: 'yyyy年M月d日（EEE）'},
  monthDayTime: {en: 'MMM d, HH:mm', ja: 'M月d日 HH:mm'},
  yearMonthDayTime: {en: 'MMM d, yyyy, HH:mm', ja: 'yyyy年M月d日 HH:mm'},
};

export type DateFormat = keyof typeof PATTERNS;

/** `isoDate` is a year, a month, a local date or a timestamp in ISO 8601. */
export function formatDate(isoDate: string, dateFormat: DateFormat, language: Language): string {
  return format(parseISO(isoDate), PATTERNS[dateFormat][language], {locale: LOCALES[language]});
}
