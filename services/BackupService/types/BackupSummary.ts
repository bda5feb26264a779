import type {Timestamp} from '@/contract/fields';
import type {BackupFailureReason} from '@/services/OperationLock/getFailureReason';
import type {BackupOperation} from '@/services/OperationLock/OperationLock';

export type SignedInStatus =
  | {status: 'neverBackedUp' | 'upToDate' | 'changesNotBackedUp'}
  | {status: 'running'; operation: BackupOperation}
  | {status: 'failed'; operation: BackupOperation; reason: BackupFailureReason};

type SignedInSummary = SignedInStatus & {
  email: string;
  /** The server's time of the backup that this phone last uploaded or restored. */
  lastBackupAt: Timestamp | null;
};

interface SignedOutSummary {
  status: 'signedOut';
  /** Whether a 401 reply ended the session. */
  isSessionExpired: boolean;
  /** The address of the previous sign-in. */
  email: string | null;
}

export type BackupSummary = {status: 'unavailable'} | SignedOutSummary | SignedInSummary;
