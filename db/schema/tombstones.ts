import {sql} from 'drizzle-orm';
import {check, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {ENTITY_TYPES} from '@/contract/models';

/** A tombstone replaces a purged row, so that a later merge does not restore the row. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    id: text('id').primaryKey(),
    entityType: text('entity_type', {enum: ENTITY_TYPES}).notNull(),
    deletedAt: text('deleted_at').notNull(),
    replacementId: text('replacement_id'),
  },
  (table) => [check('tombstones_entity_type_is_known', sql`${table.entityType} IN ${ENTITY_TYPES}`.inlineParams())],
);
