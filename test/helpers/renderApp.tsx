import {render, screen} from '@testing-library/react-native';
import {Root} from '@/components/Root/Root';
import type {Snapshot} from '@/contract/snapshot';
import {FakeBackupApi} from '@/dev/FakeBackupApi/FakeBackupApi';
import {SnapshotStore} from '@/services/SnapshotStore/SnapshotStore';
import type {Dependencies} from '@/types/dependencies/Dependencies';
import {createTestDatabase} from './createTestDatabase';
import {FakeDialogs} from './FakeDialogs';
import {FakeScheduler} from './FakeScheduler';
import {MemoryStorage} from './MemoryStorage';
import {MemoryTokenStore} from './MemoryTokenStore';
import {advanceTime} from './userActions';

/** Sunday, December 27, 2026 in the time zone of the test process. */
const DEFAULT_TIME = new Date(2026, 11, 27, 12, 0);

interface AppOptions extends Partial<Dependencies> {
  rows?: Partial<Snapshot>;
  now?: Date;
}

/** Renders the whole app on real SQLite, with fake timers. */
export async function renderApp({rows, now = DEFAULT_TIME, ...overrides}: AppOptions = {}) {
  jest.useRealTimers();
  const database = await createTestDatabase(rows);
  jest.useFakeTimers({now});

  const dependencies = {
    openDatabase: async () => database,
    settingsStorage: new MemoryStorage(),
    backupApi: new FakeBackupApi(),
    tokenStore: new MemoryTokenStore(),
    scheduler: new FakeScheduler(),
    imageExporter: {
      captureImage: jest.fn().mockResolvedValue('file:///cache/image.png'),
      shareImage: jest.fn().mockResolvedValue(undefined),
      saveImageToPhotos: jest.fn().mockResolvedValue('saved'),
      deleteCapturedImages: jest.fn().mockResolvedValue(undefined),
    },
    dialogs: new FakeDialogs(),
    ...overrides,
  };

  async function launchApp() {
    await render(<Root dependencies={dependencies} />);
    await advanceTime();
    await advanceTime();
  }

  await launchApp();
  return {
    ...dependencies,
    database,
    readRows: () => new SnapshotStore(database).readRows(),
    restartApp: async () => {
      await screen.unmount();
      await launchApp();
    },
  };
}
