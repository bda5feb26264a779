import {subDays} from 'date-fns/subDays';
import {inArray, isNotNull, lte, or, type SQL} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';
import type {Database} from '@/db/Database';
import {categories} from '@/db/schema/categories';
import {performers} from '@/db/schema/performers';
import {records} from '@/db/schema/records';
import {convertDeletedRows, type SnapshotRows} from '@/services/SnapshotStore/snapshotRows';
import type {SnapshotStore} from '@/services/SnapshotStore/SnapshotStore';

const RETENTION_DAYS = 30;

/** Replaces soft-deleted rows with tombstones. A merge treats both alike, so a purge is safe at any time. */
export class PurgeService {
  constructor(
    private readonly database: Database,
    private readonly snapshotStore: SnapshotStore,
  ) {}

  /** Call it inside a transaction. */
  purgeDeletedRows(): void {
    this.purgeRows(isNotNull);
  }

  purgeExpiredRows(): void {
    const cutoff = subDays(new Date(), RETENTION_DAYS).toISOString();
    this.database.transaction(() => this.purgeRows((deletedAt) => lte(deletedAt, cutoff)));
  }

  private purgeRows(createCondition: (deletedAt: SQLiteColumn) => SQL): void {
    const isPurgedPerformer = createCondition(performers.deletedAt);
    const performerIds = this.database.select({id: performers.id}).from(performers).where(isPurgedPerformer);
    // A deleted performer has only deleted records, but after a clock change their deletedAt can be later than its own.
    const isPurgedRecord = or(createCondition(records.deletedAt), inArray(records.performerId, performerIds));
    const deletedRows: SnapshotRows = {
      performers: this.database.select().from(performers).where(isPurgedPerformer).all(),
      categories: this.database.select().from(categories).where(createCondition(categories.deletedAt)).all(),
      records: this.database.select().from(records).where(isPurgedRecord).all(),
      tombstones: [],
    };
    this.snapshotStore.replaceRows(deletedRows, convertDeletedRows(deletedRows));
  }
}
