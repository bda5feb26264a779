import type {BackupVersion, EmailLocale, RemoteBackup, Session} from '@/contract/api';
import type {Snapshot} from '@/contract/snapshot';

/** The backup server. Every method rejects with `BackupApiError` and none retries. */
export interface BackupApi {
  requestCode(email: string, locale: EmailLocale): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
  uploadBackup(token: string, baseRevision: string | null, snapshot: Snapshot): Promise<BackupVersion>;
  /** Resolves to a validated backup, or to `null` when the account has none. */
  downloadBackup(token: string): Promise<RemoteBackup | null>;
  revokeSession(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
}
