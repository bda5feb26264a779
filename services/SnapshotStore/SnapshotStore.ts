import {eq, getTableColumns, sql} from 'drizzle-orm';
import type {SQLiteColumn, SQLiteTable} from 'drizzle-orm/sqlite-core';
import type {Database} from '@/db/Database';
import {categories} from '@/db/schema/categories';
import {performers} from '@/db/schema/performers';
import {records} from '@/db/schema/records';
import {tombstones} from '@/db/schema/tombstones';
import {findChangedRows, subtractRows, type Row, type SnapshotRows} from './snapshotRows';

type TableWithId = SQLiteTable & {id: SQLiteColumn};

/** Reads and writes all rows at once. Writes reuse one prepared statement, because Drizzle never finalizes one. */
export class SnapshotStore {
  constructor(private readonly database: Database) {}

  /** Includes soft-deleted rows. */
  readRows(): SnapshotRows {
    return {
      performers: this.database.select().from(performers).all(),
      categories: this.database.select().from(categories).all(),
      records: this.database.select().from(records).all(),
      tombstones: this.database.select().from(tombstones).all(),
    };
  }

  /** Replaces the stored rows `previous` with `next` by writing their difference. Call it inside a transaction. */
  replaceRows(previous: SnapshotRows, next: SnapshotRows): void {
    // The foreign keys require a parent row to be inserted before its records and deleted after them.
    this.upsertRows(performers, findChangedRows(previous.performers, next.performers));
    this.upsertRows(categories, findChangedRows(previous.categories, next.categories));
    this.deleteRows(records, subtractRows(previous.records, next.records));
    this.upsertRows(records, findChangedRows(previous.records, next.records));
    this.deleteRows(performers, subtractRows(previous.performers, next.performers));
    this.deleteRows(categories, subtractRows(previous.categories, next.categories));
    this.deleteRows(tombstones, subtractRows(previous.tombstones, next.tombstones));
    this.upsertRows(tombstones, findChangedRows(previous.tombstones, next.tombstones));
  }

  /** Call it inside a transaction. */
  deleteAllRows(): void {
    for (const table of [records, performers, categories, tombstones]) {
      this.database.delete(table).run();
    }
  }

  private upsertRows(table: TableWithId, rows: Row[]): void {
    if (rows.length === 0) {
      return;
    }
    const columns = Object.entries(getTableColumns(table));
    const placeholders = columns.map(([key]) => [key, sql.placeholder(key)]);
    // An assignment to id would make SQLite search the records for references to the row.
    const assignments = columns
      .filter(([key]) => key !== 'id')
      .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]);
    const statement = this.database
      .insert(table)
      .values(Object.fromEntries(placeholders))
      .onConflictDoUpdate({target: table.id, set: Object.fromEntries(assignments)})
      .prepare();
    rows.forEach((row) => statement.run({...row}));
  }

  private deleteRows(table: TableWithId, rows: Row[]): void {
    if (rows.length === 0) {
      return;
    }
    const statement = this.database
      .delete(table)
      .where(eq(table.id, sql.placeholder('id')))
      .prepare();
    rows.forEach(({id}) => statement.run({id}));
  }
}
