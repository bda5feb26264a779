import {hash, randomBytes} from 'node:crypto';
import {and, eq, gt} from 'drizzle-orm';
import type {Session} from '@/contract/api';
import {sessions} from '@/server/db/schema/sessions';
import {users} from '@/server/db/schema/users';
import type {ServerDatabase} from '@/server/db/ServerDatabase';
import {ApiError} from '@/server/errors/ApiError';

const TOKEN_BYTE_COUNT = 32;
const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;

export interface AuthenticatedSession {
  tokenHash: string;
  userId: string;
}

function hashToken(token: string): string {
  return hash('sha256', token);
}

function getSessionExpiry(): Date {
  return new Date(Date.now() + SESSION_IDLE_TIMEOUT_MS);
}

export class AccountService {
  constructor(private readonly database: ServerDatabase) {}

  /** Creates the user too, if `verifiedEmail` has none. */
  async createSession(verifiedEmail: string): Promise<Session> {
    // The update changes nothing. Unlike DO NOTHING, it returns the existing row.
    const [user] = await this.database
      .insert(users)
      .values({email: verifiedEmail})
      .onConflictDoUpdate({target: users.email, set: {email: verifiedEmail}})
      .returning({id: users.id});
    if (!user) {
      throw new Error('upsert into users returned no row');
    }
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await this.database
      .insert(sessions)
      .values({tokenHash: hashToken(token), userId: user.id, expiresAt: getSessionExpiry()});
    return {token, userId: user.id};
  }

  /** Each use of a token restarts its idle timeout. */
  async authenticateToken(token: string): Promise<AuthenticatedSession> {
    const [session] = await this.database
      .update(sessions)
      .set({expiresAt: getSessionExpiry()})
      .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.expiresAt, new Date())))
      .returning({tokenHash: sessions.tokenHash, userId: sessions.userId});
    if (!session) {
      throw new ApiError('unauthorized', 'bearer token is unknown, expired or revoked');
    }
    return session;
  }

  async revokeSession(tokenHash: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  }

  /** Foreign keys cascade to the user's sessions and backup. */
  async deleteAccount(userId: string): Promise<void> {
    await this.database.delete(users).where(eq(users.id, userId));
  }
}
