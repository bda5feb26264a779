import {HttpBackupApi} from '@/adapters/HttpBackupApi/HttpBackupApi';
import {buildSnapshotWithRecord} from './helpers/buildSnapshotWithRecord';
import {EMAIL, openUpload, readStatus} from './helpers/requests';
import {setUpTestServer} from './helpers/setUpTestServer';
import {waitUntil} from './helpers/waitUntil';

const SNAPSHOT = buildSnapshotWithRecord();

const server = setUpTestServer();

async function getHealthStatus(baseUrl) {
  return (await fetch(`${baseUrl}/health`)).status;
}

describe('startup', () => {
  test('exits with one line for each missing variable', async () => {
    const instance = server.spawnInstance({SMTP_URL: undefined, AUTH_SECRET: ''});

    expect(await instance.exitCode).toBe(1);
    expect(instance.output).toContain(
      'Invalid configuration: SMTP_URL is required\nInvalid configuration: AUTH_SECRET is required\n',
    );
  });

  test('exits and names DATABASE_URL when the database refuses connections', async () => {
    await server.database.setConnectionsAllowed(false);

    const instance = server.spawnInstance();

    expect(await instance.exitCode).toBe(1);
    expect(instance.output).toContain('cannot migrate the database at DATABASE_URL');
  });

  test('waits for the advisory lock before it migrates', async () => {
    const lockHolder = await server.database.holdLock("SELECT pg_advisory_lock(hashtext('nanmai-migrations'))");
    const instance = server.spawnInstance();

    await waitUntil(() => server.database.hasBlockedQuery());
    await lockHolder.end();

    expect(await getHealthStatus(await instance.waitForBaseUrl())).toBe(200);
  });

  test('verifies a code that another instance issued', async () => {
    const otherApi = new HttpBackupApi({baseUrl: await server.spawnInstance().waitForBaseUrl()});
    const code = await server.requestCode(EMAIL);

    await expect(otherApi.verifyCode(EMAIL, code)).resolves.toHaveProperty('token');
  });
});

describe('SIGTERM', () => {
  test('completes a running upload and then exits with 0', async () => {
    const {token} = await server.signIn(EMAIL);
    const instance = server.spawnInstance();
    const request = openUpload(await instance.waitForBaseUrl(), token);
    await instance.waitForOutput('incoming request');

    const exitCode = instance.stopProcess();
    await instance.waitForOutput('draining requests');
    request.end(JSON.stringify({baseRevision: null, snapshot: SNAPSHOT}));

    expect(await readStatus(request)).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

describe('database outage', () => {
  test('serves the stored backup after idle connections drop', async () => {
    const {token} = await server.signIn(EMAIL);
    await server.api.uploadBackup(token, null, SNAPSHOT);

    await server.database.terminateConnections();

    expect(await server.api.downloadBackup(token)).toMatchObject({snapshot: SNAPSHOT});
  });

  test('accepts a repeated upload after the connection dropped during the write', async () => {
    const {token} = await server.signIn(EMAIL);
    const lockHolder = await server.database.holdLock('LOCK TABLE backups');
    const uploadError = server.api.uploadBackup(token, null, SNAPSHOT).catch((error) => error);
    await waitUntil(() => server.database.hasBlockedQuery());

    await server.database.terminateConnections();
    await lockHolder.end();

    expect(await uploadError).toMatchObject({reason: 'serverError'});
    await expect(server.api.uploadBackup(token, null, SNAPSHOT)).resolves.toHaveProperty('revision');
  });

  test('returns 503 from GET /health only while the database refuses connections', async () => {
    await server.database.setConnectionsAllowed(false);
    await server.database.terminateConnections();

    const statusDuringOutage = await getHealthStatus(server.baseUrl);
    await server.database.setConnectionsAllowed(true);
    const statusAfterOutage = await getHealthStatus(server.baseUrl);

    expect([statusDuringOutage, statusAfterOutage]).toEqual([503, 200]);
  });
});
