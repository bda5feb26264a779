import {sql} from 'drizzle-orm';
import {check, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {entityColumns} from './entityColumns';

export const categories = sqliteTable(
  'categories',
  {
    ...entityColumns,
    name: text('name').notNull(),
    sortOrder: integer('sort_order').notNull(),
  },
  (table) => [check('categories_name_not_empty', sql`${table.name} <> ''`)],
);
