import {randomBytes} from 'node:crypto';
import {Client} from 'pg';

const ADMIN_URL = process.env.TEST_DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';
const TIMEOUT_MS = 10_000;

async function connectClient(url: string) {
  const client = new Client({connectionString: url, connectionTimeoutMillis: TIMEOUT_MS});
  try {
    await client.connect();
  } catch (cause) {
    const reason = cause.message || cause.code;
    const error = new Error(
      `Cannot connect to PostgreSQL at ${new URL(url).host} (${reason}). Start it or set TEST_DATABASE_URL.`,
    );
    // Without stack frames, a test runner prints only this line.
    error.stack = error.message;
    throw error;
  }
  return client;
}

async function runQuery(url: string, text: string) {
  const client = await connectClient(url);
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database with a random name on the PostgreSQL server at TEST_DATABASE_URL. */
export class TemporaryDatabase {
  readonly url: string;

  private constructor(private readonly name: string) {
    const url = new URL(ADMIN_URL);
    url.pathname = name;
    this.url = url.href;
  }

  static async create() {
    const name = `nanmai_test_${randomBytes(8).toString('hex')}`;
    await runQuery(ADMIN_URL, `CREATE DATABASE ${name}`);
    return new TemporaryDatabase(name);
  }

  runQuery(text: string) {
    return runQuery(this.url, text);
  }

  /** Runs `lockStatement` in a transaction that stays open until the returned client ends. */
  async holdLock(lockStatement: string) {
    const client = await connectClient(this.url);
    await client.query(`BEGIN; ${lockStatement}`);
    return client;
  }

  async hasBlockedQuery() {
    const query = `SELECT pid FROM pg_stat_activity WHERE datname = '${this.name}' AND wait_event_type = 'Lock'`;
    return (await runQuery(ADMIN_URL, query)).length > 0;
  }

  /** Terminates every connection except those of `holdLock`, and waits until they have closed. */
  async terminateConnections() {
    await runQuery(
      ADMIN_URL,
      `SELECT pg_terminate_backend(pid, ${TIMEOUT_MS}) FROM pg_stat_activity
       WHERE datname = '${this.name}' AND state <> 'idle in transaction'`,
    );
  }

  async setConnectionsAllowed(isAllowed: boolean) {
    await runQuery(ADMIN_URL, `ALTER DATABASE ${this.name} ALLOW_CONNECTIONS ${isAllowed}`);
  }

  async dropDatabase() {
    await runQuery(ADMIN_URL, `DROP DATABASE ${this.name} WITH (FORCE)`);
  }
}
