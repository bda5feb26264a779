import {SNAPSHOT_FORMAT_VERSION, type Snapshot} from '@/contract/snapshot';
import type {Database} from '@/db/Database';
import type {BackupState, BackupStateStore} from '@/services/BackupStateStore/BackupStateStore';
import type {OperationLock} from '@/services/OperationLock/OperationLock';
import type {PurgeService} from '@/services/PurgeService/PurgeService';
import type {SessionService} from '@/services/SessionService/SessionService';
import type {SettingsService} from '@/services/SettingsService/SettingsService';
import {hasEqualFields} from '@/services/SnapshotStore/snapshotRows';
import type {SnapshotStore} from '@/services/SnapshotStore/SnapshotStore';
import type {BackupSummary, SignedInStatus} from './types/BackupSummary';

export class BackupService {
  private summary: BackupSummary = {status: 'unavailable'};

  constructor(
    private readonly database: Database,
    private readonly snapshotStore: SnapshotStore,
    private readonly stateStore: BackupStateStore,
    private readonly operationLock: OperationLock,
    private readonly sessionService: SessionService,
    private readonly settingsService: SettingsService,
    private readonly purgeService: PurgeService,
  ) {}

  /** Reads one row. Returns the same object until a field changes, as `useSyncExternalStore` requires. */
  getSummary(): BackupSummary {
    const summary = this.buildSummary();
    if (!hasEqualFields(summary, this.summary)) {
      this.summary = summary;
    }
    return this.summary;
  }

  /**
   * Calls `listener` when the session or the status of an operation changes, but not when a row or a setting does.
   * Returns a function that removes `listener`.
   */
  addChangeListener(listener: () => void): () => void {
    return this.stateStore.addChangeListener(listener);
  }

  buildSnapshot(): Snapshot {
    return {
      formatVersion: SNAPSHOT_FORMAT_VERSION,
      ...this.snapshotStore.readRows(),
      settings: this.settingsService.getSettings().app,
    };
  }

  /** Rejects with the reason `revisionConflict` when the backup holds changes that this phone has not restored. */
  uploadBackup(): Promise<void> {
    return this.operationLock.runWithStatus('backup', async () => {
      // changeCount is read together with the snapshot, so a change during the upload counts as not backed up.
      const {baseRevision, changeCount} = this.stateStore.getState();
      const snapshot = this.buildSnapshot();
      const version = await this.sessionService.sendAuthorizedRequest((api, token) =>
        api.uploadBackup(token, baseRevision, snapshot),
      );
      this.database.transaction(() => {
        this.purgeService.purgeDeletedRows();
        this.stateStore.setBaseBackup({...version, snapshot}, changeCount);
      });
    });
  }

  private buildSummary(): BackupSummary {
    if (!this.sessionService.isApiAvailable()) {
      return {status: 'unavailable'};
    }
    const state = this.stateStore.getState();
    const {email, isSessionExpired, lastBackupAt} = state;
    if (email === null || !this.sessionService.isSignedIn()) {
      return {status: 'signedOut', isSessionExpired, email};
    }
    return {...this.getSignedInStatus(state), email, lastBackupAt};
  }

  private getSignedInStatus(state: BackupState): SignedInStatus {
    if (state.status === 'running') {
      return {status: 'running', operation: state.operation};
    }
    if (state.lastError !== null) {
      return {status: 'failed', operation: state.operation, reason: state.lastError};
    }
    if (state.baseRevision === null) {
      return {status: 'neverBackedUp'};
    }
    const isUpToDate =
      state.backedUpChangeCount === state.changeCount &&
      state.backedUpWeekStart === this.settingsService.getSettings().app.weekStart;
    return {status: isUpToDate ? 'upToDate' : 'changesNotBackedUp'};
  }
}
