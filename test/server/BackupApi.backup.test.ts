import * as fc from 'fast-check';
import {buildCategory, buildPerformer, buildRecord, buildSnapshot} from '@/test/helpers/fixtures';
import {BACKUP_API_IMPLEMENTATIONS} from './helpers/backupApiImplementations';
import {buildSnapshotWithRecord} from './helpers/buildSnapshotWithRecord';
import {countConcurrentResults, EMAIL, OTHER_EMAIL} from './helpers/requests';

const SNAPSHOT = buildSnapshotWithRecord();
const UNKNOWN_REVISION = '0b0e2f0c-5b1d-4c55-9d55-6a1f0f6f4a11';

describe.each(BACKUP_API_IMPLEMENTATIONS)('%s', (_name, setUpFixture) => {
  const fixture = setUpFixture();
  let api;
  let token;

  beforeEach(async () => {
    api = fixture.api;
    token = (await fixture.signIn(EMAIL)).token;
  });

  async function createSecondToken() {
    await fixture.advanceTime(60);
    return (await fixture.signIn(EMAIL)).token;
  }

  async function roundTripSnapshot(snapshot) {
    await api.uploadBackup(token, null, snapshot);
    return (await api.downloadBackup(token)).snapshot;
  }

  test('returns null when the account has no backup', async () => {
    expect(await api.downloadBackup(token)).toBeNull();
  });

  test('returns the backup to another session of the same user', async () => {
    const version = await api.uploadBackup(token, null, SNAPSHOT);

    expect(await api.downloadBackup(await createSecondToken())).toEqual({...version, snapshot: SNAPSHOT});
  });

  test('keeps soft-deleted rows, tombstones and settings', async () => {
    const deletedAt = '2026-02-01T00:00:00.001Z';
    const snapshot = buildSnapshot({
      records: [buildRecord({deletedAt})],
      tombstones: [{entityType: 'performer', id: 'mika', deletedAt, replacementId: 'rin'}],
      settings: {weekStart: 'mon', lastPerformerId: 'rin'},
    });

    expect(await roundTripSnapshot(snapshot)).toEqual(snapshot);
  });

  test.each([
    ['Japanese text', 'みか ﾐｶ　髙﨑𠮷'],
    ['emoji sequences', '👩‍🎤'.repeat(20)],
    ['decomposed characters', 'か\u3099e\u0301'],
    ['SQL syntax', "22% O'Hara'; -- $1"],
    ['markup and templates', 'i>3 <b> {{count}}'],
    ['JSON syntax', '"__proto__":\\u0000'],
    ['control characters', 'a\u0000\r\n\u2028\uFEFF'],
    ['unpaired surrogates', '\uDC00a\uD83D'],
  ])('returns %s unchanged', async (_description, text) => {
    const snapshot = buildSnapshot({
      performers: [buildPerformer({name: text, group: text})],
      categories: [buildCategory({name: text})],
      records: [buildRecord({memo: text})],
    });

    expect(await roundTripSnapshot(snapshot)).toEqual(snapshot);
  });

  test('returns 1,000 memos of arbitrary code points unchanged', async () => {
    const memos = await fc.sample(fc.string({unit: 'binary', maxLength: 200, size: 'max'}), {seed: 1, numRuns: 1000});
    const records = memos.map((memo, index) => buildRecord({id: `record-${index}`, memo}));
    const snapshot = {...SNAPSHOT, records};

    expect(await roundTripSnapshot(snapshot)).toEqual(snapshot);
  });

  test('replaces the backup when baseRevision is current', async () => {
    const {revision} = await api.uploadBackup(token, null, buildSnapshot());

    const version = await api.uploadBackup(token, revision, SNAPSHOT);

    expect(await api.downloadBackup(token)).toEqual({...version, snapshot: SNAPSHOT});
  });

  test('accepts any baseRevision when the account has no backup', async () => {
    await expect(api.uploadBackup(token, UNKNOWN_REVISION, SNAPSHOT)).resolves.toHaveProperty('revision');
  });

  test.each([null, UNKNOWN_REVISION])('keeps the stored backup when baseRevision is %s', async (baseRevision) => {
    const version = await api.uploadBackup(token, null, SNAPSHOT);

    const upload = api.uploadBackup(token, baseRevision, buildSnapshot());

    await expect(upload).rejects.toMatchObject({reason: 'revisionConflict'});
    expect(await api.downloadBackup(token)).toEqual({...version, snapshot: SNAPSHOT});
  });

  test('accepts exactly one of 20 concurrent first uploads', async () => {
    const resultCounts = await countConcurrentResults(20, () => api.uploadBackup(token, null, SNAPSHOT));

    expect(resultCounts).toEqual({success: 1, revisionConflict: 19});
  });

  test('stores exactly one of 20 concurrent uploads on one baseRevision', async () => {
    const {revision} = await api.uploadBackup(token, null, buildSnapshot());
    const acceptedBackups = [];

    const resultCounts = await countConcurrentResults(20, async (index) => {
      const snapshot = buildSnapshotWithRecord({count: index + 1});
      acceptedBackups.push({...(await api.uploadBackup(token, revision, snapshot)), snapshot});
    });

    expect(resultCounts).toEqual({success: 1, revisionConflict: 19});
    expect(acceptedBackups).toEqual([await api.downloadBackup(token)]);
  });

  test('refuses a snapshot that violates the contract', async () => {
    const upload = api.uploadBackup(token, null, buildSnapshotWithRecord({performerId: 'missing'}));

    await expect(upload).rejects.toMatchObject({reason: 'requestRefused'});
  });

  test("does not return another user's backup", async () => {
    await api.uploadBackup(token, null, SNAPSHOT);
    const otherSession = await fixture.signIn(OTHER_EMAIL);

    expect(await api.downloadBackup(otherSession.token)).toBeNull();
  });

  test("does not overwrite another user's backup through its revision", async () => {
    const version = await api.uploadBackup(token, null, SNAPSHOT);
    const otherSession = await fixture.signIn(OTHER_EMAIL);

    await api.uploadBackup(otherSession.token, version.revision, buildSnapshot());

    expect(await api.downloadBackup(token)).toEqual({...version, snapshot: SNAPSHOT});
  });

  test.each([
    ['uploadBackup', () => api.uploadBackup('unknown', null, SNAPSHOT)],
    ['downloadBackup', () => api.downloadBackup('unknown')],
    ['revokeSession', () => api.revokeSession('unknown')],
    ['deleteAccount', () => api.deleteAccount('unknown')],
  ])('%s rejects an unknown token', async (_method, callMethod) => {
    await expect(callMethod()).rejects.toMatchObject({reason: 'unauthorized'});
  });

  test('revokeSession revokes only the given token', async () => {
    const secondToken = await createSecondToken();

    await api.revokeSession(token);

    await expect(api.downloadBackup(token)).rejects.toMatchObject({reason: 'unauthorized'});
    await expect(api.downloadBackup(secondToken)).resolves.toBeNull();
  });

  test('deleteAccount revokes every token of the user', async () => {
    await api.deleteAccount(await createSecondToken());

    await expect(api.downloadBackup(token)).rejects.toMatchObject({reason: 'unauthorized'});
  });

  test("deleteAccount deletes only that user's backup", async () => {
    const otherSession = await fixture.signIn(OTHER_EMAIL);
    await api.uploadBackup(otherSession.token, null, SNAPSHOT);
    await api.uploadBackup(token, null, SNAPSHOT);

    await api.deleteAccount(token);

    expect(await api.downloadBackup(await createSecondToken())).toBeNull();
    expect(await api.downloadBackup(otherSession.token)).toMatchObject({snapshot: SNAPSHOT});
  });
});
