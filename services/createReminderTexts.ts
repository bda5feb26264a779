import type {i18n as I18n} from 'i18next';
import type {YearMonth} from '@/utils/date/yearMonth';
import {selectLanguage} from '@/utils/i18n/createI18n';
import {formatDate} from '@/utils/i18n/formatDate';
import type {ReminderTexts} from './ReminderService/ReminderTexts';

export function createReminderTexts(i18n: I18n): ReminderTexts {
  const formatMonth = (month: YearMonth): string => formatDate(month, 'month', selectLanguage([i18n.language]));
  return {
    getChannelName: () => i18n.t('reminders.title'),
    getTitle: (kind, month) => i18n.t(`reminders.${kind}.notificationTitle`, {month: formatMonth(month)}),
    getBody: (kind) => i18n.t(`reminders.${kind}.notificationBody`),
  };
}
