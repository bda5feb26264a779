import {sql} from 'drizzle-orm';
import {check, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {WeekStart} from '@/contract/fields';
import type {BackupApiErrorReason} from '@/types/dependencies/BackupApiError';

/** Has exactly one row, which a migration inserts. */
export const backupState = sqliteTable(
  'backup_state',
  {
    id: integer('id').primaryKey(),
    // userId outlives a sign-out, so that the same user keeps baseRevision at the next sign-in.
    userId: text('user_id'),
    email: text('email'),
    isSessionExpired: integer('is_session_expired', {mode: 'boolean'}).notNull().default(false),
    status: text('status', {enum: ['idle', 'running', 'failed']})
      .notNull()
      .default('idle'),
    /** The operation that `status` and `lastError` describe. */
    operation: text('operation', {enum: ['backup', 'restore']})
      .notNull()
      .default('backup'),
    lastError: text('last_error').$type<BackupApiErrorReason | 'interrupted' | 'localError'>(),
    /** The revision of the backup that was last uploaded or restored. */
    baseRevision: text('base_revision'),
    lastBackupAt: text('last_backup_at'),
    /**
     * Triggers on performers, categories and records increment this counter. A migration that rebuilds one of those
     * tables drops its triggers and must create them again.
     */
    changeCount: integer('change_count').notNull().default(0),
    /** The value of `changeCount` at which the rows equaled those of `baseRevision`, or `null` if they never did. */
    backedUpChangeCount: integer('backed_up_change_count'),
    backedUpWeekStart: text('backed_up_week_start').$type<WeekStart>(),
  },
  (table) => [check('backup_state_has_one_row', sql`${table.id} = 1`)],
);
