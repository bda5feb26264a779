import {buildPerformer, buildSnapshot} from '@/test/helpers/fixtures';
import {FakeBackupApi} from './FakeBackupApi';

// test/server/BackupApi.*.test.ts covers the behavior that the fake shares with the real server.

const EMAIL = 'fan@example.com';

let api;
let token;
let savedState;

beforeEach(async () => {
  jest.useFakeTimers();
  let issuedCode;
  api = new FakeBackupApi({
    onCodeIssued: (_email, code) => (issuedCode = code),
    onStateChange: (state) => (savedState = JSON.stringify(state)),
  });
  await api.requestCode(EMAIL);
  token = (await api.verifyCode(EMAIL, issuedCode)).token;
});

afterEach(() => jest.useRealTimers());

test.each(['offline', 'unauthorized', 'serverError'])(
  'the %s switch rejects an upload without storing it',
  async (name) => {
    api.switches[name] = true;

    await expect(api.uploadBackup(token, null, buildSnapshot())).rejects.toMatchObject({reason: name});

    api.switches[name] = false;
    expect(await api.downloadBackup(token)).toBeNull();
  },
);

test('the unauthorized switch leaves sign-in available', async () => {
  api.switches.unauthorized = true;

  await expect(api.requestCode('other@example.com')).resolves.toBeUndefined();
});

test('the slow switch delays a successful response by 4 s', async () => {
  api.switches.slow = true;
  const onResponse = jest.fn();
  api.downloadBackup(token).then(onResponse);

  await jest.advanceTimersByTimeAsync(3999);
  expect(onResponse).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onResponse).toHaveBeenCalledWith(null);
});

test('restores sessions and backups from serialized state', async () => {
  const version = await api.uploadBackup(token, null, buildSnapshot());

  const reloadedApi = new FakeBackupApi({initialState: JSON.parse(savedState)});

  expect(await reloadedApi.downloadBackup(token)).toMatchObject(version);
});

test('seeds a backup under the normalized email', async () => {
  const version = api.seedBackup('Fan@Example.com', buildSnapshot());

  expect(await api.downloadBackup(token)).toEqual({...version, snapshot: buildSnapshot()});
});

test('shares no object with its callers', async () => {
  const snapshot = buildSnapshot({performers: [buildPerformer({name: 'Mika'})]});
  await api.uploadBackup(token, null, snapshot);

  snapshot.performers[0].name = 'Rin';
  (await api.downloadBackup(token)).snapshot.performers[0].name = 'Aya';

  expect((await api.downloadBackup(token)).snapshot.performers[0].name).toBe('Mika');
});
