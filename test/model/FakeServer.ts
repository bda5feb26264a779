import {FakeBackupApi} from '@/dev/FakeBackupApi/FakeBackupApi';

export const EMAIL = 'fan@example.com';

/** The in-memory backup API, and the last sign-in code that it issued. */
export class FakeServer {
  lastCode = '';
  readonly api = new FakeBackupApi({
    onCodeIssued: (_email, code) => {
      this.lastCode = code;
    },
  });
}
