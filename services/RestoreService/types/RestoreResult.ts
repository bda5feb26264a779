import type {PerformerPair} from '@/services/DeduplicationService/duplicates';
import type {RestoreChanges} from './RestoreChanges';

export interface RestoreResult {
  changes: RestoreChanges;
  /** Possible duplicates that this merge brought together. The user decides on each, because namesakes exist. */
  performerPairs: PerformerPair[];
  /** Whether storing the backup's settings failed. The rows are restored regardless. */
  hasSettingsError: boolean;
}
