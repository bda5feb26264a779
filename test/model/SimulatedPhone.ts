import {isDeepStrictEqual} from 'node:util';
import {drizzle} from 'drizzle-orm/sql-js';
import type {Database as SqlJsDatabase} from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm.js';
import {migrateDatabase} from '@/db/migrateDatabase';
import type {RestoreMode} from '@/services/RestoreService/types/RestoreMode';
import {BackupApiError} from '@/types/dependencies/BackupApiError';
import {ChangeLog, indexVersions} from './ChangeLog';
import {EMAIL, type FakeServer} from './FakeServer';
import {LOCAL_EDITS, type LocalEditName, type SelectItem} from './localEdits';
import {addMergeChanges, assertBackedUp, assertLatestVersions, assertNoOrphans} from './oracle';
import {launchPhone, type TestPhone} from './TestPhone';

/** A phone with the real services, and the log of the changes that its rows must reflect. */
export class SimulatedPhone {
  clockSkewMs = 0;
  app!: TestPhone;
  private email = EMAIL;
  private log = new ChangeLog();
  private connection?: SqlJsDatabase;

  constructor(
    private readonly server: FakeServer,
    private readonly accountLogs: Record<string, ChangeLog>,
  ) {}

  /** Keeps the token store, as the iOS keychain does. */
  async installApp() {
    this.closeDatabase();
    this.connection = new (await initSqlJs()).Database();
    const database = drizzle(this.connection);
    await migrateDatabase(database);
    this.app = await launchPhone({database, server: this.server, tokenStore: this.app?.tokenStore});
    this.log = new ChangeLog();
    await this.app.signIn(this.email);
  }

  /** The garbage collector does not free the WebAssembly memory of a database. */
  closeDatabase() {
    this.connection?.close();
  }

  async relaunchApp() {
    this.app = await this.runWithClockSkew(() => launchPhone(this.app));
  }

  async switchAccount(email: string) {
    this.email = email;
    await this.app.authService.signOut();
    await this.app.signIn(email);
  }

  async deleteAllData() {
    await this.app.dataResetService.deleteAllData();
    this.log = new ChangeLog();
    await this.app.signIn(this.email);
  }

  async applyEdit(name: LocalEditName, selectItem: SelectItem) {
    const previousVersions = indexVersions(this.app.readRows());
    const id = await this.runWithClockSkew(async () => LOCAL_EDITS[name](this.app, selectItem));
    const version = id && indexVersions(this.app.readRows()).get(id);
    if (version && !isDeepStrictEqual(version, previousVersions.get(id))) {
      this.log.addChange(version);
    }
  }

  /** `beforeReply` runs after the server has stored the snapshot. Accepts a revision conflict and a lost reply. */
  async uploadBackup(beforeReply?: () => Promise<void>) {
    const {api} = this.server;
    const {uploadBackup} = api;
    api.uploadBackup = async (token, baseRevision, snapshot) => {
      const version = await uploadBackup.call(api, token, baseRevision, snapshot);
      assertLatestVersions(this.getAccountLog().addLog(this.log), snapshot);
      await beforeReply?.();
      return version;
    };
    try {
      await this.app.backupService.uploadBackup();
    } catch (error) {
      if (!(error instanceof BackupApiError && ['revisionConflict', 'timeout'].includes(error.reason))) {
        throw error;
      }
    } finally {
      api.uploadBackup = uploadBackup;
    }
  }

  async restoreBackup(mode: RestoreMode, afterPreview?: () => Promise<void>) {
    const preview = await this.app.restoreService.previewRestore();
    if (preview === null) {
      return;
    }
    await afterPreview?.();
    await this.runWithClockSkew(() => this.app.restoreService.applyRestore(preview, mode));
    if (mode === 'replace') {
      this.log = this.getAccountLog().copyLog();
    } else {
      addMergeChanges(this.log.addLog(this.getAccountLog()), this.app.readRows());
    }
  }

  async mergeAndUpload() {
    await this.restoreBackup('merge');
    await this.uploadBackup();
  }

  assertInvariants() {
    const rows = this.app.readRows();
    assertLatestVersions(this.log, rows);
    assertNoOrphans(rows);
    if (this.app.getStatus() === 'upToDate') {
      assertBackedUp(this.getAccountLog(), rows);
    }
  }

  private getAccountLog() {
    return (this.accountLogs[this.email] ??= new ChangeLog());
  }

  private async runWithClockSkew<Result>(task: () => Promise<Result>) {
    const serverTimeMs = Date.now();
    jest.setSystemTime(serverTimeMs + this.clockSkewMs);
    const result = await task();
    jest.setSystemTime(serverTimeMs);
    return result;
  }
}
