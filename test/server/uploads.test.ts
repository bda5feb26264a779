import {gzipSync} from 'node:zlib';
import {buildPerformer, buildRecord, buildSnapshot} from '@/test/helpers/fixtures';
import {buildSnapshotWithRecord} from './helpers/buildSnapshotWithRecord';
import {abortAfterWriting, EMAIL, openUpload, readStatus} from './helpers/requests';
import {setUpTestServer} from './helpers/setUpTestServer';
import {waitUntil} from './helpers/waitUntil';

const BODY_LIMIT_BYTES = 40 * 1024 * 1024;
const NEW_SNAPSHOT = buildSnapshotWithRecord({count: 2});
const GZIP_HEADERS = {'Content-Encoding': 'gzip'};

const server = setUpTestServer();
let token;
let storedBackup;

beforeEach(async () => {
  token = (await server.signIn(EMAIL)).token;
  const snapshot = buildSnapshotWithRecord({count: 1});
  storedBackup = {...(await server.api.uploadBackup(token, null, snapshot)), snapshot};
});

function serializeUpload(snapshot = NEW_SNAPSHOT) {
  return JSON.stringify({baseRevision: storedBackup.revision, snapshot});
}

function sendUpload(body, headers = {}) {
  return readStatus(openUpload(server.baseUrl, token, headers).end(body));
}

describe.each([
  ['uncompressed', {}, Buffer.from],
  ['gzipped', GZIP_HEADERS, gzipSync],
])('%s upload', (_encoding, headers, encodeBody) => {
  test('stores a body of exactly 40 MiB', async () => {
    const status = await sendUpload(encodeBody(serializeUpload().padEnd(BODY_LIMIT_BYTES)), headers);

    expect(status).toBe(200);
    expect(await server.api.downloadBackup(token)).toMatchObject({snapshot: NEW_SNAPSHOT});
  });

  test.each([
    ['an empty body', 400, () => ''],
    ['truncated JSON', 400, () => serializeUpload().slice(0, -1)],
    ['a body without baseRevision', 400, () => JSON.stringify({snapshot: NEW_SNAPSHOT})],
    ['an invalid record', 400, () => serializeUpload(buildSnapshotWithRecord({date: '2026-02-30'}))],
    ['a newer formatVersion', 400, () => serializeUpload({...NEW_SNAPSHOT, formatVersion: 2})],
    ['1 million invalid records', 400, () => serializeUpload({...NEW_SNAPSHOT, records: Array(1_000_000).fill({})})],
    ['20 million nested arrays', 413, () => '['.repeat(20_000_000) + ']'.repeat(20_000_000)],
    ['a body of 40 MiB and 1 byte', 413, () => serializeUpload().padEnd(BODY_LIMIT_BYTES + 1)],
  ])('refuses %s with %i and keeps the stored backup', async (_description, expectedStatus, createBody) => {
    const status = await sendUpload(encodeBody(createBody()), headers);

    expect(status).toBe(expectedStatus);
    expect(await server.api.downloadBackup(token)).toEqual(storedBackup);
  });

  test('keeps the stored backup when the client aborts before the last byte', async () => {
    const body = encodeBody(`${serializeUpload()} `);
    const request = openUpload(server.baseUrl, token, {...headers, 'Content-Length': body.length});

    await abortAfterWriting(request, body.subarray(0, -1));

    expect(await server.api.downloadBackup(token)).toEqual(storedBackup);
  });
});

test.each([
  ['a body that is not gzip', () => serializeUpload()],
  ['gzip without its checksum', () => gzipSync(serializeUpload()).subarray(0, -8)],
])('refuses %s under Content-Encoding: gzip and keeps the stored backup', async (_description, createBody) => {
  const status = await sendUpload(createBody(), GZIP_HEADERS);

  expect(status).toBe(400);
  expect(await server.api.downloadBackup(token)).toEqual(storedBackup);
});

test('returns 413 for an oversized Content-Length before the body is sent', async () => {
  const request = openUpload(server.baseUrl, token, {'Content-Length': BODY_LIMIT_BYTES + 1});

  expect(await readStatus(request)).toBe(413);
});

test('returns 401 for an unknown token before the body is sent', async () => {
  const request = openUpload(server.baseUrl, 'unknown', {'Content-Length': 1000, Connection: 'close'});

  expect(await readStatus(request)).toBe(401);
});

test('returns 401 when the account is deleted during the upload', async () => {
  const readExpiry = async () =>
    (await server.database.runQuery('SELECT expires_at::text FROM sessions'))[0].expires_at;
  const previousExpiry = await readExpiry();
  const request = openUpload(server.baseUrl, token);
  // The expiry changes when the server has authenticated the upload.
  await waitUntil(async () => (await readExpiry()) !== previousExpiry);

  await server.api.deleteAccount(token);

  expect(await readStatus(request.end(serializeUpload()))).toBe(401);
});

test('accepts almost 40 MiB of the smallest valid rows', async () => {
  const performers = Array.from({length: 228_000}, (_, index) =>
    buildPerformer({id: index.toString(36), name: 'a', archived: true}),
  );

  expect(await sendUpload(serializeUpload(buildSnapshot({performers})))).toBe(200);
});

test('does not count JSON syntax inside memos as JSON values', async () => {
  const memo = `"${'[{,'.repeat(66)}\\`;
  const records = Array.from({length: 30_000}, (_, index) => buildRecord({id: `record-${index}`, memo}));

  expect(await sendUpload(serializeUpload({...NEW_SNAPSHOT, records}))).toBe(200);
});
