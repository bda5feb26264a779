import {drizzle} from 'drizzle-orm/expo-sqlite';
import {openDatabaseAsync} from 'expo-sqlite';
import type {Database} from '@/db/Database';

const DATABASE_NAME = 'nanmai.db';

export async function openDeviceDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  await connection.execAsync('PRAGMA journal_mode = WAL');
  return drizzle(connection);
}
