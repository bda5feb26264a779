import type {BaseSQLiteDatabase} from 'drizzle-orm/sqlite-core';

/** A connection or a transaction. The driver is synchronous: a transaction with an async callback is not atomic. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
