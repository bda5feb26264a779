import path from 'node:path';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {Client} from 'pg';
import {DATABASE_TIMEOUT_MS} from './ServerDatabase';

export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = new Client({connectionString: databaseUrl, connectionTimeoutMillis: DATABASE_TIMEOUT_MS});
  try {
    await client.connect();
    // Instances that start together migrate one at a time. Closing the connection releases the lock.
    await client.query("SELECT pg_advisory_lock(hashtext('nanmai-migrations'))");
    await migrate(drizzle(client), {migrationsFolder: path.join(__dirname, 'migrations')});
  } catch (error) {
    throw new Error('cannot migrate the database at DATABASE_URL', {cause: error});
  } finally {
    await client.end();
  }
}
