import {addMonths} from 'date-fns/addMonths';
import {lastDayOfMonth} from 'date-fns/lastDayOfMonth';
import type {LocalDate} from '@/contract/fields';
import {parseLocalDate, toLocalDate} from './localDate';

/** A calendar month as YYYY-MM. */
export type YearMonth = string;

/** Both ends are inclusive. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

export function toYearMonth(localDate: LocalDate): YearMonth {
  return localDate.slice(0, 7);
}

export function toYear(dateOrMonth: LocalDate | YearMonth): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function parseYearMonth(month: YearMonth): Date {
  return parseLocalDate(`${month}-01`);
}

export function shiftMonth(month: YearMonth, monthCount: number): YearMonth {
  return toYearMonth(toLocalDate(addMonths(parseYearMonth(month), monthCount)));
}

export function getMonthRange(month: YearMonth): DateRange {
  return {start: `${month}-01`, end: toLocalDate(lastDayOfMonth(parseYearMonth(month)))};
}
