import type {Database} from '@/db/Database';
import type {BackupApi} from '@/types/dependencies/BackupApi';
import type {TokenStore} from '@/types/dependencies/TokenStore';
import {AuthService} from './AuthService/AuthService';
import {BackupLaunchService} from './BackupLaunchService/BackupLaunchService';
import {BackupService} from './BackupService/BackupService';
import {BackupStateStore} from './BackupStateStore/BackupStateStore';
import {DataResetService} from './DataResetService/DataResetService';
import {DeduplicationService} from './DeduplicationService/DeduplicationService';
import {OperationLock} from './OperationLock/OperationLock';
import {PerformerService} from './PerformerService/PerformerService';
import {PurgeService} from './PurgeService/PurgeService';
import {RestoreService} from './RestoreService/RestoreService';
import {SessionService} from './SessionService/SessionService';
import type {SettingsService} from './SettingsService/SettingsService';
import {SnapshotStore} from './SnapshotStore/SnapshotStore';

interface BackupDependencies {
  database: Database;
  settingsService: SettingsService;
  /** `null` in a build without an API URL. */
  backupApi: BackupApi | null;
  tokenStore: TokenStore;
}

export interface BackupServices {
  authService: AuthService;
  backupLaunchService: BackupLaunchService;
  backupService: BackupService;
  dataResetService: DataResetService;
  deduplicationService: DeduplicationService;
  restoreService: RestoreService;
}

export function createBackupServices({
  database,
  settingsService,
  backupApi,
  tokenStore,
}: BackupDependencies): BackupServices {
  const snapshotStore = new SnapshotStore(database);
  const stateStore = new BackupStateStore(database);
  const lock = new OperationLock(stateStore);
  const sessionService = new SessionService(backupApi, tokenStore, stateStore);
  const purgeService = new PurgeService(database, snapshotStore);
  return {
    authService: new AuthService(sessionService, stateStore, lock),
    backupLaunchService: new BackupLaunchService(stateStore, sessionService, purgeService),
    backupService: new BackupService(
      database,
      snapshotStore,
      stateStore,
      lock,
      sessionService,
      settingsService,
      purgeService,
    ),
    dataResetService: new DataResetService(database, snapshotStore, stateStore, lock, sessionService, settingsService),
    deduplicationService: new DeduplicationService(database, new PerformerService(database), settingsService),
    restoreService: new RestoreService(database, snapshotStore, stateStore, lock, sessionService, settingsService),
  };
}
