import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import type {LocalDate} from '@/contract/fields';

export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the start of the day in the device time zone. `new Date(localDate)` would parse it as UTC. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

export function toDayOfMonth(localDate: LocalDate): number {
  return Number(localDate.slice(8));
}

export function getToday(): LocalDate {
  return toLocalDate(new Date());
}
