import type {LocalDate} from '@/contract/fields';
import type {YearMonth} from '@/utils/date/yearMonth';

export type CalendarPeriod = {type: 'month'; month: YearMonth} | {type: 'year'; year: number};

/** A period that the Stats tab can show. */
export type StatsPeriod = CalendarPeriod | {type: 'allTime'};

/** A share image can also cover one day. */
export type Period = StatsPeriod | {type: 'day'; date: LocalDate};
