import type {Database} from '@/db/Database';
import {drizzle} from 'drizzle-orm/sql-js';
import {Asset} from 'expo-asset';
import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmModule from 'sql.js/dist/sql-wasm-browser.wasm';

const DATABASE_KEY = 'database';

/** SQLite in memory. After each task that writes, the whole file is copied to IndexedDB. */
export async function loadBrowserDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({locateFile: () => Asset.fromModule(wasmModule).uri});
  const connection = new sqlJs.Database(await get<Uint8Array>(DATABASE_KEY));
  let isStoreScheduled = false;

  function storeDatabase(): void {
    isStoreScheduled = false;
    void set(DATABASE_KEY, connection.export());
    // export() reopens the connection, which resets the pragma.
    connection.run('PRAGMA foreign_keys = ON');
  }

  function logQuery(query: string): void {
    if (!isStoreScheduled && !query.startsWith('select')) {
      isStoreScheduled = true;
      // Once the browser is idle, so that the copy does not delay the screen. Safari lacks requestIdleCallback.
      (window.requestIdleCallback ?? setTimeout)(storeDatabase);
    }
  }

  return drizzle(connection, {logger: {logQuery}});
}
