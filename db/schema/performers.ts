import {sql} from 'drizzle-orm';
import {check, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {entityColumns} from './entityColumns';

// SQLite cannot count graphemes, so the services enforce the maximum text lengths.
export const performers = sqliteTable(
  'performers',
  {
    ...entityColumns,
    name: text('name').notNull(),
    group: text('group_name'),
    color: text('color').notNull(),
    sortOrder: integer('sort_order').notNull(),
    archived: integer('archived', {mode: 'boolean'}).notNull(),
  },
  (table) => [
    check('performers_name_not_empty', sql`${table.name} <> ''`),
    check('performers_color_is_hex', sql`${table.color} GLOB '#[0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F]'`),
    check('performers_archived_is_boolean', sql`${table.archived} IN (0, 1)`),
  ],
);
