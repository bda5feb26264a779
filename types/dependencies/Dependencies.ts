import type {Database} from '@/db/Database';
import type {BackupApi} from './BackupApi';
import type {Dialogs} from './Dialogs';
import type {ImageExporter} from './ImageExporter';
import type {KeyValueStorage} from './KeyValueStorage';
import type {Scheduler} from './Scheduler';
import type {TokenStore} from './TokenStore';

/** What an entry point passes to `Root`. */
export interface Dependencies {
  openDatabase: () => Promise<Database>;
  settingsStorage: KeyValueStorage;
  /** `null` in a build without a server address. */
  backupApi: BackupApi | null;
  tokenStore: TokenStore;
  scheduler: Scheduler;
  imageExporter: ImageExporter;
  dialogs: Dialogs;
}
