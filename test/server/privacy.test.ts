import {buildSnapshotWithRecord} from './helpers/buildSnapshotWithRecord';
import {EMAIL, OTHER_EMAIL, postJson} from './helpers/requests';
import {setUpTestServer} from './helpers/setUpTestServer';

const MEMO = 'private memo';
const SNAPSHOT = buildSnapshotWithRecord({memo: MEMO});
const SHA256_HEX = expect.stringMatching(/^[0-9a-f]{64}$/);

const server = setUpTestServer();

/** The log is ordered, so it is complete once it holds a later request. */
async function readLog() {
  await fetch(`${server.baseUrl}/end-of-log`);
  await server.process.waitForOutput('/end-of-log');
  return server.process.output;
}

test('responds identically to code requests for a known and an unknown address', async () => {
  await server.signIn(EMAIL);
  await server.advanceTime(60);

  const knownResponse = await postJson(`${server.baseUrl}/auth/request`, {email: EMAIL});
  const unknownResponse = await postJson(`${server.baseUrl}/auth/request`, {email: OTHER_EMAIL});

  expect([knownResponse.status, unknownResponse.status]).toEqual([204, 204]);
});

test('creates no user before the first verification', async () => {
  await server.requestCode(EMAIL);

  expect(await server.database.runQuery('SELECT * FROM users')).toEqual([]);
});

test('stores a code and its email only as hashes', async () => {
  await server.requestCode(EMAIL);

  expect(await server.database.runQuery('SELECT * FROM sign_in_codes')).toEqual([
    {email_hash: SHA256_HEX, code_hash: SHA256_HEX, attempt_count: 0, expires_at: expect.any(Date)},
  ]);
});

test('stores a token only as a hash', async () => {
  const {userId} = await server.signIn(EMAIL);

  expect(await server.database.runQuery('SELECT * FROM sessions')).toEqual([
    {token_hash: SHA256_HEX, user_id: userId, expires_at: expect.any(Date)},
  ]);
});

test('issues a token of 256 bits', async () => {
  const {token} = await server.signIn(EMAIL);

  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
});

test('logs no email, code, token or snapshot content for successful requests', async () => {
  const code = await server.requestCode(EMAIL);
  const {token} = await server.api.verifyCode(EMAIL, code);
  await server.api.uploadBackup(token, null, SNAPSHOT);
  await server.api.downloadBackup(token);

  expect(await readLog()).not.toMatch(new RegExp(`${EMAIL}|\\b${code}\\b|${token}|${MEMO}`));
});

test('logs an SMTP rejection by its codes, without the recipient', async () => {
  server.inbox.isRejecting = true;
  await postJson(`${server.baseUrl}/auth/request`, {email: EMAIL});

  const log = await readLog();

  expect(log).toContain('EENVELOPE 550');
  expect(log).not.toContain(EMAIL);
});

test('logs a failed query by its SQLSTATE, without its parameters', async () => {
  const {token, userId} = await server.signIn(EMAIL);
  await server.database.runQuery(`ALTER TABLE backups ADD CHECK (user_id <> '${userId}')`);
  await expect(server.api.uploadBackup(token, null, SNAPSHOT)).rejects.toMatchObject({reason: 'serverError'});

  const log = await readLog();

  expect(log).toContain('"message":"23514"');
  expect(log).not.toContain(MEMO);
});
