import type {RemoteBackup} from '@/contract/api';
import type {Database} from '@/db/Database';
import type {BackupStateStore} from '@/services/BackupStateStore/BackupStateStore';
import {pairDuplicates} from '@/services/DeduplicationService/duplicates';
import type {OperationLock} from '@/services/OperationLock/OperationLock';
import type {SessionService} from '@/services/SessionService/SessionService';
import type {SettingsService} from '@/services/SettingsService/SettingsService';
import {hasEqualRows, subtractRows} from '@/services/SnapshotStore/snapshotRows';
import type {SnapshotStore} from '@/services/SnapshotStore/SnapshotStore';
import {compareRestoreModes} from './compareRestoreModes';
import {countChanges, diffSnapshots} from './diffSnapshots';
import {adoptSnapshot, mergeSnapshots} from './mergeSnapshots';
import {SnapshotIndex} from './SnapshotIndex';
import type {RestoreMode} from './types/RestoreMode';
import type {RestorePreview} from './types/RestorePreview';
import type {RestoreResult} from './types/RestoreResult';

interface RowRestoreResult extends Omit<RestoreResult, 'hasSettingsError'> {
  hadLocalRecords: boolean;
}

export class RestoreService {
  constructor(
    private readonly database: Database,
    private readonly snapshotStore: SnapshotStore,
    private readonly stateStore: BackupStateStore,
    private readonly operationLock: OperationLock,
    private readonly sessionService: SessionService,
    private readonly settingsService: SettingsService,
  ) {}

  /** Downloads the backup and changes no row. Resolves to `null` when the account has no backup. */
  previewRestore(): Promise<RestorePreview | null> {
    return this.operationLock.runWithStatus('restore', async () => {
      const backup = await this.sessionService.sendAuthorizedRequest((api, token) => api.downloadBackup(token));
      if (backup === null) {
        this.stateStore.clearBaseBackup();
        return null;
      }
      const comparison = compareRestoreModes(this.snapshotStore.readRows(), backup.snapshot);
      const {userId, changeCount} = this.stateStore.getState();
      return {...comparison, backedUpAt: backup.updatedAt, backup, userId, changeCount};
    });
  }

  /** Compares the downloaded backup of `preview` with the current rows. */
  refreshPreview(preview: RestorePreview): RestorePreview {
    const {changeCount} = this.stateStore.getState();
    if (changeCount === preview.changeCount) {
      return preview;
    }
    return {...preview, ...compareRestoreModes(this.snapshotStore.readRows(), preview.backup.snapshot), changeCount};
  }

  /** Needs no network. The result is computed from the current rows, which may have changed since `preview`. */
  applyRestore({backup, userId}: RestorePreview, mode: RestoreMode): Promise<RestoreResult> {
    return this.operationLock.runWithStatus('restore', async () => {
      if (userId !== this.stateStore.getState().userId) {
        throw new Error(`preview.userId must be the id of the current user, received ${userId}`);
      }
      const {hadLocalRecords, ...result} = this.database.transaction(() => this.restoreRows(backup, mode));
      if (mode === 'merge' && hadLocalRecords) {
        return {...result, hasSettingsError: false};
      }
      // The rows are committed, so a rejection here would wrongly report that the restore changed nothing.
      const [settingsWrite] = await Promise.allSettled([
        this.settingsService.updateSettings('app', backup.snapshot.settings),
      ]);
      return {...result, hasSettingsError: settingsWrite.status === 'rejected'};
    });
  }

  private restoreRows(backup: RemoteBackup, mode: RestoreMode): RowRestoreResult {
    const localRows = this.snapshotStore.readRows();
    const backupRows = adoptSnapshot(backup.snapshot);
    const restoredRows = mode === 'merge' ? mergeSnapshots(localRows, backup.snapshot) : backupRows;
    this.snapshotStore.replaceRows(localRows, restoredRows);

    const local = new SnapshotIndex(localRows);
    const changes = countChanges(diffSnapshots(local, new SnapshotIndex(restoredRows)));
    // Two performers that one side already had together are namesakes that the user chose to keep.
    const performerPairs = pairDuplicates(
      subtractRows(restoredRows.performers, backupRows.performers),
      restoredRows.performers.filter(({id}) => !local.performers.has(id)),
    );

    const isEqualToBackup = hasEqualRows(restoredRows, backupRows);
    this.stateStore.setBaseBackup(backup, isEqualToBackup ? this.stateStore.getState().changeCount : null);
    return {changes, performerPairs, hadLocalRecords: local.records.size > 0};
  }
}
