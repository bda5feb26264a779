import {and, count, eq, isNotNull, max, sql, sum, type SQL} from 'drizzle-orm';
import type {LocalDate} from '@/contract/fields';
import type {Database} from '@/db/Database';
import {createPerformerCondition, createPeriodCondition} from '@/db/recordConditions';
import {performers} from '@/db/schema/performers';
import {records} from '@/db/schema/records';
import type {CategoryFilter} from '@/types/models/CategoryFilter';
import type {Period} from '@/types/models/Period';
import {getPeriodRange} from '@/utils/date/period';
import {shiftMonth, toYear, toYearMonth, type DateRange} from '@/utils/date/yearMonth';
import {sumBy} from '@/utils/sumBy';
import {fillBuckets} from './fillBuckets';
import {rankPerformers} from './rankPerformers';
import type {Bucket, BucketUnit, PerformerStats, PerformerTotal, PeriodStats, Totals} from './types';

/** A bucket's key is this many leading characters of the date. */
const KEY_LENGTHS: Record<BucketUnit, number> = {day: 10, month: 7, year: 4};
const MIN_PERFORMER_MONTH_COUNT = 12;

type BucketRow = Bucket & Totals & DateRange;

function sumTotals(rows: BucketRow[]): Totals {
  return {photoCount: sumBy(rows, (row) => row.photoCount), eventDayCount: sumBy(rows, (row) => row.eventDayCount)};
}

function getRecordRange(rows: BucketRow[]): DateRange | null {
  const firstRow = rows[0];
  const lastRow = rows.at(-1);
  return firstRow && lastRow ? {start: firstRow.start, end: lastRow.end} : null;
}

/** Computes every figure in SQL on read. No aggregate is stored. */
export class StatsService {
  constructor(private readonly database: Database) {}

  getTotals(period: Period, filter: CategoryFilter): Totals {
    const totals = this.database
      .select({
        photoCount: sql<number>`coalesce(sum(${records.count}), 0)`,
        eventDayCount: sql<number>`count(distinct ${records.date})`,
      })
      .from(records)
      .where(createPeriodCondition(period, filter))
      .get();
    return totals ?? {photoCount: 0, eventDayCount: 0};
  }

  getPeriodStats(period: Period, filter: CategoryFilter, bucketUnit: BucketUnit): PeriodStats {
    const condition = createPeriodCondition(period, filter);
    const rows = this.selectBuckets(condition, bucketUnit);
    const recordRange = getRecordRange(rows);
    const chartRange = period.type === 'allTime' ? recordRange : getPeriodRange(period);
    return {
      ...sumTotals(rows),
      recordRange,
      buckets: chartRange ? fillBuckets(rows, chartRange, bucketUnit) : [],
      ranking: rankPerformers(this.selectPerformerTotals(condition)),
    };
  }

  getPerformerStats(performerId: string, filter: CategoryFilter, today: LocalDate): PerformerStats {
    const rows = this.selectBuckets(createPerformerCondition(performerId, filter), 'month');
    const recordRange = getRecordRange(rows);
    const recentStart = `${shiftMonth(toYearMonth(today), 1 - MIN_PERFORMER_MONTH_COUNT)}-01`;
    const chartRange = {
      start: recordRange && recordRange.start < recentStart ? recordRange.start : recentStart,
      end: recordRange && recordRange.end > today ? recordRange.end : today,
    };
    return {
      allTimeCount: sumTotals(rows).photoCount,
      currentYearCount: sumTotals(rows.filter((row) => toYear(row.key) === toYear(today))).photoCount,
      currentMonthCount: sumTotals(rows.filter((row) => row.key === toYearMonth(today))).photoCount,
      firstDate: recordRange?.start ?? null,
      monthBuckets: fillBuckets(rows, chartRange, 'month'),
    };
  }

  // The inner query groups in index order, so SQLite sorts one row for each day instead of one for each record.
  private selectBuckets(condition: SQL | undefined, unit: BucketUnit): BucketRow[] {
    const days = this.database
      .select({date: records.date, photoCount: sql<number>`sum(${records.count})`.as('photo_count')})
      .from(records)
      .where(condition)
      .groupBy(records.date)
      .as('days');
    const key = sql<string>`substr(${days.date}, 1, ${KEY_LENGTHS[unit]})`.inlineParams();
    return this.database
      .select({
        key,
        photoCount: sql<number>`sum(${days.photoCount})`,
        eventDayCount: count(),
        start: sql<LocalDate>`min(${days.date})`,
        end: sql<LocalDate>`max(${days.date})`,
      })
      .from(days)
      .groupBy(key)
      .orderBy(key)
      .all();
  }

  // A subquery for each performer reads the index without a sort, and finds the latest date with one seek.
  private selectPerformerTotals(condition: SQL | undefined): PerformerTotal[] {
    const performerCondition = and(eq(records.performerId, performers.id), condition);
    const photoCount = this.database
      .select({value: sum(records.count)})
      .from(records)
      .where(performerCondition);
    const lastDate = this.database
      .select({value: max(records.date)})
      .from(records)
      .where(performerCondition);
    return this.database
      .select({
        performerId: performers.id,
        name: performers.name,
        group: performers.group,
        color: performers.color,
        photoCount: sql<number>`${photoCount}`,
        lastDate: sql<LocalDate>`${lastDate}`,
      })
      .from(performers)
      .where(isNotNull(lastDate))
      .orderBy(performers.id)
      .all();
  }
}
