import {RESEND_COOLDOWN_SECONDS} from '@/contract/limits';
import type {Database} from '@/db/Database';
import {createBackupServices} from '@/services/createBackupServices';
import {createLogServices} from '@/services/createLogServices';
import type {PerformerInput} from '@/services/PerformerService/performerInputSchema';
import type {RecordInput} from '@/services/RecordService/recordInputSchema';
import {SettingsService} from '@/services/SettingsService/SettingsService';
import type {SnapshotRows} from '@/services/SnapshotStore/snapshotRows';
import {SnapshotStore} from '@/services/SnapshotStore/SnapshotStore';
import {createTestDatabase} from '@/test/helpers/createTestDatabase';
import {buildPerformer, buildRecord, buildSnapshot} from '@/test/helpers/fixtures';
import {MemoryStorage} from '@/test/helpers/MemoryStorage';
import {MemoryTokenStore} from '@/test/helpers/MemoryTokenStore';
import {EMAIL, FakeServer} from './FakeServer';
import {FIVE_RECORD_ROWS} from './mergeFixtures';

/** Everything that outlives the app's process. */
interface Installation {
  database: Database;
  storage: MemoryStorage;
  tokenStore: MemoryTokenStore;
  server: FakeServer;
  hasApiUrl: boolean;
}

export type TestPhone = Awaited<ReturnType<typeof launchPhone>>;

/** Launches the real services on a fresh install. Pass an existing phone to relaunch it. Requires fake timers. */
export async function launchPhone(installation: Partial<Installation> = {}) {
  const {storage = new MemoryStorage(), tokenStore = new MemoryTokenStore()} = installation;
  const {database = await createTestDatabase(), server = new FakeServer(), hasApiUrl = true} = installation;
  const settingsService = new SettingsService(storage);
  const {performerService, categoryService, recordService} = createLogServices(database);
  const snapshotStore = new SnapshotStore(database);
  const backupApi = hasApiUrl ? server.api : null;
  const backupServices = createBackupServices({database, settingsService, backupApi, tokenStore});
  await settingsService.loadSettings();
  await backupServices.backupLaunchService.runLaunchTasks();

  const previewRestore = async () => (await backupServices.restoreService.previewRestore())!;

  return {
    database,
    storage,
    tokenStore,
    server,
    hasApiUrl,
    settingsService,
    performerService,
    categoryService,
    recordService,
    ...backupServices,
    readRows: () => snapshotStore.readRows(),
    insertRows: (rows: Partial<SnapshotRows>) => snapshotStore.replaceRows(buildSnapshot(), buildSnapshot(rows)),
    createPerformer: (fields: Partial<PerformerInput> = {}) => performerService.createPerformer(buildPerformer(fields)),
    createRecord: (fields: Partial<RecordInput> = {}) => recordService.createRecord(buildRecord(fields)),
    getStatus: () => backupServices.backupService.getSummary().status,
    previewRestore,
    restoreBackup: async (mode: 'merge' | 'replace') =>
      backupServices.restoreService.applyRestore(await previewRestore(), mode),
    signIn: async (email = EMAIL) => {
      jest.advanceTimersByTime(RESEND_COOLDOWN_SECONDS * 1000);
      await backupServices.authService.requestCode(email, 'en');
      await backupServices.authService.verifyCode(email, server.lastCode);
    },
  };
}

export async function launchSignedInPhone(rows: Partial<SnapshotRows> = {}, server = new FakeServer()) {
  const phone = await launchPhone({server});
  phone.insertRows(rows);
  await phone.signIn();
  return phone;
}

export async function launchUpToDatePhone(rows: Partial<SnapshotRows> = FIVE_RECORD_ROWS) {
  const phone = await launchSignedInPhone(rows);
  await phone.backupService.uploadBackup();
  return phone;
}
