import type {Database} from '@/db/Database';
import type {BackupStateStore} from '@/services/BackupStateStore/BackupStateStore';
import type {OperationLock} from '@/services/OperationLock/OperationLock';
import type {SessionService} from '@/services/SessionService/SessionService';
import type {SettingsService} from '@/services/SettingsService/SettingsService';
import type {SnapshotStore} from '@/services/SnapshotStore/SnapshotStore';

export class DataResetService {
  constructor(
    private readonly database: Database,
    private readonly snapshotStore: SnapshotStore,
    private readonly stateStore: BackupStateStore,
    private readonly operationLock: OperationLock,
    private readonly sessionService: SessionService,
    private readonly settingsService: SettingsService,
  ) {}

  /**
   * Returns the stored data to that of a fresh install. It writes no tombstones, which would delete the backup's rows
   * at the next merge. The caller cancels the scheduled reminders.
   */
  deleteAllData(): Promise<void> {
    return this.operationLock.runExclusive(async () => {
      this.database.transaction(() => {
        this.snapshotStore.deleteAllRows();
        this.stateStore.resetState();
      });
      this.sessionService.revokeTokenInBackground();
      await this.sessionService.discardStaleToken();
      await this.settingsService.resetSettings();
    });
  }
}
