import {sql} from 'drizzle-orm';
import {check, index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {MAX_PHOTO_COUNT, MIN_PHOTO_COUNT} from '@/contract/limits';
import {categories} from './categories';
import {entityColumns} from './entityColumns';
import {performers} from './performers';

export const records = sqliteTable(
  'records',
  {
    ...entityColumns,
    date: text('date').notNull(),
    performerId: text('performer_id')
      .notNull()
      .references(() => performers.id),
    count: integer('count').notNull(),
    categoryId: text('category_id').references(() => categories.id),
    memo: text('memo'),
  },
  (table) => [
    // Both indexes cover the aggregate queries, which therefore read no table rows.
    index('records_by_date').on(table.deletedAt, table.date, table.performerId, table.categoryId, table.count),
    index('records_by_performer').on(table.performerId, table.deletedAt, table.date, table.categoryId, table.count),
    // Finds a performer's most recently created record with one seek.
    index('records_by_creation').on(table.performerId, table.deletedAt, table.createdAt),
    check('records_date_is_calendar_date', sql`${table.date} IS date(${table.date}, '+0 days')`),
    check('records_count_is_integer', sql`typeof(${table.count}) = 'integer'`),
    check(
      'records_count_in_range',
      sql`${table.count} BETWEEN ${MIN_PHOTO_COUNT} AND ${MAX_PHOTO_COUNT}`.inlineParams(),
    ),
  ],
);
