import {sql} from 'drizzle-orm';
import type {ExpoSQLiteDatabase} from 'drizzle-orm/expo-sqlite';
import {migrate} from 'drizzle-orm/expo-sqlite/migrator';
import type {Database} from './Database';
import migrations from './migrations/migrations';

/** Applies the pending migrations in one transaction, so a failure leaves the data unchanged. */
export async function migrateDatabase(database: Database): Promise<void> {
  // SQLite ignores this pragma inside a transaction, and a table rebuild requires it to be off.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  await migrate(database as ExpoSQLiteDatabase, migrations);
  database.run(sql`PRAGMA foreign_keys = ON`);
}
