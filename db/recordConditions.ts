import {and, between, eq, isNull, type SQL} from 'drizzle-orm';
import type {CategoryFilter} from '@/types/models/CategoryFilter';
import type {Period} from '@/types/models/Period';
import {getPeriodRange} from '@/utils/date/period';
import {records} from './schema/records';

function createFilterCondition(filter: CategoryFilter): SQL | undefined {
  switch (filter.type) {
    case 'all':
      return undefined;
    case 'uncategorized':
      return isNull(records.categoryId);
    case 'category':
      return eq(records.categoryId, filter.categoryId);
  }
}

/** Matches the non-deleted records of `period` that pass `filter`. */
export function createPeriodCondition(period: Period, filter: CategoryFilter): SQL | undefined {
  const {start, end} = getPeriodRange(period);
  const dateCondition = period.type === 'allTime' ? undefined : between(records.date, start, end);
  return and(isNull(records.deletedAt), dateCondition, createFilterCondition(filter));
}

/** Matches the non-deleted records of a performer that pass `filter`. */
export function createPerformerCondition(performerId: string, filter: CategoryFilter): SQL | undefined {
  return and(isNull(records.deletedAt), eq(records.performerId, performerId), createFilterCondition(filter));
}
