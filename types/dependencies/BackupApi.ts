import type {Timestamp} from '@/contract/fields';
import type {Snapshot} from '@/contract/snapshot';

export interface Session {
  token: string;
  userId: string;
}

export interface BackupVersion {
  revision: string;
  updatedAt: Timestamp;
}

export interface RemoteBackup extends BackupVersion {
  snapshot: Snapshot;
}

/** The backup server. Every method rejects with `BackupApiError` and none retries. */
export interface BackupApi {
  requestCode(email: string, locale: 'en' | 'ja'): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
  uploadBackup(token: string, baseRevision: string | null, snapshot: Snapshot): Promise<BackupVersion>;
  /** Resolves to a validated backup, or to `null` when the account has none. */
  downloadBackup(token: string): Promise<RemoteBackup | null>;
  revokeSession(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
}
