import {drizzle} from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm.js';
import type {Snapshot} from '@/contract/snapshot';
import {migrateDatabase} from '@/db/migrateDatabase';
import {SnapshotStore} from '@/services/SnapshotStore/SnapshotStore';
import {buildSnapshot} from './fixtures';

export async function createEmptyDatabase() {
  const {Database} = await initSqlJs();
  return drizzle(new Database());
}

/** An in-memory SQLite database with the real migrations applied. */
export async function createTestDatabase(rows: Partial<Snapshot> = {}) {
  const database = await createEmptyDatabase();
  await migrateDatabase(database);
  new SnapshotStore(database).replaceRows(buildSnapshot(), buildSnapshot(rows));
  return database;
}
