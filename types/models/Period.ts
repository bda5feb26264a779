import type {LocalDate} from '@/contract/fields';
import type {YearMonth} from '@/utils/date/yearMonth';

/** A period that the Stats tab can show. */
export type StatsPeriod = {type: 'month'; month: YearMonth} | {type: 'year'; year: number} | {type: 'allTime'};

/** A share image can also cover one day. */
export type Period = StatsPeriod | {type: 'day'; date: LocalDate};
