import {customType, pgTable, timestamp, uuid} from 'drizzle-orm/pg-core';
import {users} from './users';

const bytea = customType<{data: Buffer}>({dataType: () => 'bytea'});

export const backups = pgTable('backups', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id, {onDelete: 'cascade'}),
  revision: uuid('revision').notNull(),
  updatedAt: timestamp('updated_at', {withTimezone: true}).notNull(),
  /** The whole body of GET /backup, so that a download neither parses nor compresses. */
  gzippedJson: bytea('gzipped_json').notNull(),
});
