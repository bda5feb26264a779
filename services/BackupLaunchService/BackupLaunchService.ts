import type {BackupStateStore} from '@/services/BackupStateStore/BackupStateStore';
import type {PurgeService} from '@/services/PurgeService/PurgeService';
import type {SessionService} from '@/services/SessionService/SessionService';

export class BackupLaunchService {
  constructor(
    private readonly stateStore: BackupStateStore,
    private readonly sessionService: SessionService,
    private readonly purgeService: PurgeService,
  ) {}

  /** Call it once, after the migrations and before any other backup service. */
  async runLaunchTasks(): Promise<void> {
    if (this.stateStore.getState().status === 'running') {
      this.stateStore.updateState({status: 'failed', lastError: 'interrupted'});
    }
    this.purgeService.purgeExpiredRows();
    await this.sessionService.loadSession();
  }
}
