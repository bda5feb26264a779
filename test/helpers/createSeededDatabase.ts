import {drizzle} from 'drizzle-orm/sql-js';
import {migrate} from 'drizzle-orm/sql-js/migrator';
import initSqlJs from 'sql.js';
import type {Snapshot} from '@/contract/snapshot';
import {SnapshotStore} from '@/services/SnapshotStore/SnapshotStore';

/** For runners without Babel, which inlines the migration files for the app and for Jest. */
export async function createSeededDatabase(snapshot: Snapshot) {
  const {Database} = await initSqlJs();
  const connection = new Database();
  const database = drizzle(connection);
  migrate(database, {migrationsFolder: 'db/migrations'});
  connection.run('PRAGMA foreign_keys = ON');
  const store = new SnapshotStore(database);
  database.transaction(() => store.replaceRows(store.readRows(), snapshot));
  return {connection, database};
}
