import type {LocalDate} from '@/contract/fields';
import type {DateRange} from '@/utils/date/yearMonth';

export interface Totals {
  photoCount: number;
  eventDayCount: number;
}

/** The photo count of one chart column. `key` is a date (YYYY-MM-DD), a month (YYYY-MM) or a year (YYYY). */
export interface Bucket {
  key: string;
  photoCount: number;
}

export type BucketUnit = 'day' | 'month' | 'year';

export interface PerformerTotal {
  performerId: string;
  name: string;
  group: string | null;
  color: string;
  photoCount: number;
  lastDate: LocalDate;
}

export interface RankingEntry extends PerformerTotal {
  rank: number;
  sharePercent: number;
}

export interface PeriodStats extends Totals {
  /** From the earliest to the latest record, or `null` without records. */
  recordRange: DateRange | null;
  /** Consecutive buckets that cover the period, empty ones included. */
  buckets: Bucket[];
  ranking: RankingEntry[];
}

export interface PerformerStats {
  allTimeCount: number;
  currentYearCount: number;
  currentMonthCount: number;
  firstDate: LocalDate | null;
  /** Consecutive months from the first record to today, and at least twelve. */
  monthBuckets: Bucket[];
}
