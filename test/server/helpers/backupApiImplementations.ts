import type {Session} from '@/contract/api';
import {FakeBackupApi} from '@/dev/FakeBackupApi/FakeBackupApi';
import type {BackupApi} from '@/types/dependencies/BackupApi';
import {setUpTestServer} from './setUpTestServer';

interface BackupApiFixture {
  api: BackupApi;
  requestCode(email: string): Promise<string>;
  signIn(email: string): Promise<Session>;
  advanceTime(seconds: number): Promise<void>;
}

function setUpFakeBackupApi(): BackupApiFixture {
  let latestCode: string;
  const fixture: BackupApiFixture = {
    api: new FakeBackupApi(),
    requestCode: async (email) => {
      await fixture.api.requestCode(email, 'en');
      return latestCode;
    },
    signIn: async (email) => fixture.api.verifyCode(email, await fixture.requestCode(email)),
    advanceTime: (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000),
  };
  beforeEach(() => {
    jest.useFakeTimers();
    fixture.api = new FakeBackupApi({onCodeIssued: (_email, code) => (latestCode = code)});
  });
  afterEach(() => jest.useRealTimers());
  return fixture;
}

export const BACKUP_API_IMPLEMENTATIONS: [name: string, setUpFixture: () => BackupApiFixture][] = [
  ['FakeBackupApi', setUpFakeBackupApi],
  ['HttpBackupApi with the real server', setUpTestServer],
];
