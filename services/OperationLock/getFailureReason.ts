import type {BackupState} from '@/services/BackupStateStore/BackupStateStore';
import {BackupApiError} from '@/types/dependencies/BackupApiError';

/**
 * A `BackupApiErrorReason`, `interrupted` when the process ended during the operation, or `localError` when the
 * operation failed on the device, for example because its storage is full.
 */
export type BackupFailureReason = NonNullable<BackupState['lastError']>;

export function getFailureReason(error: unknown): BackupFailureReason {
  return error instanceof BackupApiError ? error.reason : 'localError';
}
