import type {RemoteBackup} from '@/contract/api';
import type {Database} from '@/db/Database';
import {backupState} from '@/db/schema/backupState';

export type BackupState = typeof backupState.$inferSelect;

type WritableState = Omit<BackupState, 'id' | 'changeCount'>;

const STATE_WITHOUT_BACKUP = {
  baseRevision: null,
  lastBackupAt: null,
  backedUpChangeCount: null,
  backedUpWeekStart: null,
};

const INITIAL_STATE: WritableState = {
  ...STATE_WITHOUT_BACKUP,
  userId: null,
  email: null,
  isSessionExpired: false,
  status: 'idle',
  operation: 'backup',
  lastError: null,
};

export class BackupStateStore {
  private readonly listeners = new Set<() => void>();

  constructor(private readonly database: Database) {}

  getState(): BackupState {
    const state = this.database.select().from(backupState).get();
    if (!state) {
      throw new Error('table backup_state must have one row, found none');
    }
    return state;
  }

  updateState(changes: Partial<WritableState>): void {
    this.database.update(backupState).set(changes).run();
    this.notifyListeners();
  }

  resetState(): void {
    this.updateState(INITIAL_STATE);
  }

  /** Makes `backup` the base of the next upload. Pass `null` when the local rows differ from its rows. */
  setBaseBackup(backup: RemoteBackup, backedUpChangeCount: number | null): void {
    this.updateState({
      baseRevision: backup.revision,
      lastBackupAt: backup.updatedAt,
      backedUpChangeCount,
      backedUpWeekStart: backup.snapshot.settings.weekStart,
    });
  }

  clearBaseBackup(): void {
    this.updateState(STATE_WITHOUT_BACKUP);
  }

  addChangeListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
