import {lte} from 'drizzle-orm';
import {rateLimits} from './schema/rateLimits';
import {sessions} from './schema/sessions';
import {signInCodes} from './schema/signInCodes';
import type {ServerDatabase} from './ServerDatabase';

export async function deleteExpiredRows(database: ServerDatabase): Promise<void> {
  const now = new Date();
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await database.delete(sessions).where(lte(sessions.expiresAt, now));
  await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}
