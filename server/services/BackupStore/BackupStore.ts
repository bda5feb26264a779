import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import {eq, sql} from 'drizzle-orm';
import {DatabaseError} from 'pg';
import type {UploadRequest, BackupVersion} from '@/contract/api';
import {backups} from '@/server/db/schema/backups';
import type {ServerDatabase} from '@/server/db/ServerDatabase';
import {ApiError} from '@/server/errors/ApiError';

const FOREIGN_KEY_VIOLATION = '23503';

const compressText = promisify(gzip);

function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof Error && error.cause instanceof DatabaseError && error.cause.code === FOREIGN_KEY_VIOLATION;
}

export class BackupStore {
  constructor(private readonly database: ServerDatabase) {}

  async getGzippedBackup(userId: string): Promise<Buffer> {
    const [backup] = await this.database.select().from(backups).where(eq(backups.userId, userId));
    if (!backup) {
      throw new ApiError('backupNotFound', 'account has no backup');
    }
    return backup.gzippedJson;
  }

  /** One statement compares and writes, so exactly one of several concurrent uploads on a revision succeeds. */
  async saveBackup(userId: string, {baseRevision, snapshot}: UploadRequest): Promise<BackupVersion> {
    const revision = randomUUID();
    const updatedAt = new Date();
    const gzippedJson = await compressText(JSON.stringify({snapshot, revision, updatedAt}));
    const {rowCount} = await this.database
      .insert(backups)
      .values({userId, revision, updatedAt, gzippedJson})
      .onConflictDoUpdate({
        target: backups.userId,
        set: {revision, updatedAt, gzippedJson: sql`excluded.gzipped_json`},
        // A null baseRevision equals no stored revision.
        setWhere: sql`${backups.revision} = ${baseRevision}`,
      })
      .catch((error: unknown) => {
        throw isForeignKeyViolation(error)
          ? new ApiError('unauthorized', 'account was deleted during the upload')
          : error;
      });
    if (rowCount === 0) {
      throw new ApiError('revisionConflict', `baseRevision ${baseRevision} is not the stored revision`);
    }
    return {revision, updatedAt: updatedAt.toISOString()};
  }
}
