import type {RemoteBackup} from '@/contract/api';
import type {Timestamp} from '@/contract/fields';
import type {RecordDifference} from './RecordDifference';
import type {RestoreChanges} from './RestoreChanges';

export interface RestoreComparison {
  /** The number of non-deleted records in the backup. */
  recordCount: number;
  /** The number of non-deleted performers in the backup. */
  performerCount: number;
  merge: RestoreChanges;
  replace: RestoreChanges;
  /** The number of non-deleted records that Merge keeps because they are newer on this phone or exist only on it. */
  keptLocalRecordCount: number;
  /** The number of records, performers and categories with a local addition, edit or deletion that Replace discards. */
  discardedChangeCount: number;
  /** Ordered by date, latest first. */
  differences: RecordDifference[];
}

export interface RestorePreview extends RestoreComparison {
  backedUpAt: Timestamp;
  backup: RemoteBackup;
  /** The user who downloaded `backup`. */
  userId: string | null;
  /** The phone's row change counter at the time of the comparison. */
  changeCount: number;
}
