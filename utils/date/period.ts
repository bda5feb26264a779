import type {LocalDate} from '@/contract/fields';
import type {CalendarPeriod, Period, StatsPeriod} from '@/types/models/Period';
import {getMonthRange, shiftMonth, toYear, toYearMonth, type DateRange} from './yearMonth';

const UNBOUNDED_RANGE: DateRange = {start: '0000-01-01', end: '9999-12-31'};

export function getPeriodRange(period: Period): DateRange {
  switch (period.type) {
    case 'day':
      return {start: period.date, end: period.date};
    case 'month':
      return getMonthRange(period.month);
    case 'year':
      return {start: `${period.year}-01-01`, end: `${period.year}-12-31`};
    case 'allTime':
      return UNBOUNDED_RANGE;
  }
}

/** Returns a string that identifies `period` and is safe in a file name. */
export function getPeriodKey(period: Period): string {
  switch (period.type) {
    case 'day':
      return period.date;
    case 'month':
      return period.month;
    case 'year':
      return String(period.year);
    case 'allTime':
      return 'all-time';
  }
}

export function shiftPeriod(period: CalendarPeriod, step: -1 | 1): CalendarPeriod {
  switch (period.type) {
    case 'month':
      return {type: 'month', month: shiftMonth(period.month, step)};
    case 'year':
      return {type: 'year', year: period.year + step};
  }
}

/** Returns the period of `type` that contains the last day of `period`, or today when that is earlier. */
export function convertPeriod(period: StatsPeriod, type: StatsPeriod['type'], today: LocalDate): StatsPeriod {
  const {end} = getPeriodRange(period);
  const date = end < today ? end : today;
  switch (type) {
    case 'month':
      return {type, month: toYearMonth(date)};
    case 'year':
      return {type, year: toYear(date)};
    case 'allTime':
      return {type};
  }
}
