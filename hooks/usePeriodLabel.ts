import {useTranslation} from 'react-i18next';
import type {Period} from '@/types/models/Period';
import type {DateRange} from '@/utils/date/yearMonth';
import {useDateFormatter} from './useDateFormatter';

/** All time is named by `recordRange`, the dates of its earliest and its latest record. */
export function usePeriodLabel(period: Period, recordRange: DateRange | null): string {
  const {t} = useTranslation();
  const formatDate = useDateFormatter();

  function formatRange({start, end}: DateRange): string {
    const startText = formatDate(start, 'yearMonthDay');
    return start === end ? startText : t('stats.dateRange', {start: startText, end: formatDate(end, 'yearMonthDay')});
  }

  switch (period.type) {
    case 'day':
      return formatDate(period.date, 'fullDate');
    case 'month':
      return formatDate(period.month, 'yearMonth');
    case 'year':
      return formatDate(String(period.year), 'year');
    case 'allTime':
      return recordRange ? formatRange(recordRange) : t('stats.period.allTime');
  }
}
