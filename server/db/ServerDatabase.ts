import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import {Pool} from 'pg';

// Shorter than the app's request timeout, so that an unresponsive database yields an error response.
export const DATABASE_TIMEOUT_MS = 10_000;

export type ServerDatabase = NodePgDatabase & {$client: Pool};

export function createServerDatabase(databaseUrl: string): ServerDatabase {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  return drizzle(pool);
}
