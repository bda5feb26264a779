import {drizzle} from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm.js';
import {migrateDatabase} from '@/db/migrateDatabase';

export async function createEmptyDatabase() {
  const {Database} = await initSqlJs();
  return drizzle(new Database());
}

/** An in-memory SQLite database with the real migrations applied. */
export async function createTestDatabase() {
  const database = await createEmptyDatabase();
  await migrateDatabase(database);
  return database;
}
