import {addDays} from 'date-fns/addDays';
import {eachWeekOfInterval} from 'date-fns/eachWeekOfInterval';
import {lastDayOfMonth} from 'date-fns/lastDayOfMonth';
import type {LocalDate, WeekStart} from '@/contract/fields';
import {toLocalDate} from './localDate';
import {parseYearMonth, type YearMonth} from './yearMonth';

const DAYS_PER_WEEK = 7;

/** Returns the full weeks that cover `month`. The first and the last week can hold dates of the adjacent months. */
export function getCalendarWeeks(month: YearMonth, weekStart: WeekStart): LocalDate[][] {
  const start = parseYearMonth(month);
  const weekStartsOn = weekStart === 'mon' ? 1 : 0;
  return eachWeekOfInterval({start, end: lastDayOfMonth(start)}, {weekStartsOn}).map((firstDay) =>
    Array.from({length: DAYS_PER_WEEK}, (_, dayIndex) => toLocalDate(addDays(firstDay, dayIndex))),
  );
}
