import {drizzle} from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm.js';
import type {Snapshot} from '@/contract/snapshot';
import {migrateDatabase} from '@/db/migrateDatabase';
import {SnapshotStore} from '@/services/SnapshotStore/SnapshotStore';
import {buildSnapshot} from './fixtures';

/** An in-memory SQLite database with the real migrations applied. */
export async function createTestDatabase(rows: Partial<Snapshot> = {}) {
  const {Database} = await initSqlJs();
  const database = drizzle(new Database());
  await migrateDatabase(database);
  new SnapshotStore(database).replaceRows(buildSnapshot(), buildSnapshot(rows));
  return database;
}
