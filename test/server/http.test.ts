import {buildSnapshotWithRecord} from './helpers/buildSnapshotWithRecord';
import {EMAIL, postJson} from './helpers/requests';
import {setUpTestServer} from './helpers/setUpTestServer';

const ORIGIN = 'http://localhost:8081';

async function getPreflightHeaders(baseUrl, origin) {
  const response = await fetch(`${baseUrl}/backup`, {
    method: 'OPTIONS',
    headers: {
      Origin: origin,
      'Access-Control-Request-Method': 'PUT',
      'Access-Control-Request-Headers': 'authorization',
    },
  });
  return Object.fromEntries(response.headers);
}

describe('default configuration', () => {
  const server = setUpTestServer();

  async function fetchStoredBackup(acceptEncoding) {
    const {token} = await server.signIn(EMAIL);
    await server.api.uploadBackup(token, null, buildSnapshotWithRecord({memo: '👩‍🎤'.repeat(200)}));
    return fetch(`${server.baseUrl}/backup`, {
      headers: {Authorization: `Bearer ${token}`, 'Accept-Encoding': acceptEncoding},
    });
  }

  test('compresses a backup for a client that accepts gzip', async () => {
    const response = await fetchStoredBackup('br, gzip');

    expect(response.headers.get('Content-Encoding')).toBe('gzip');
  });

  test('sends plain JSON to a client that does not accept gzip', async () => {
    const response = await fetchStoredBackup('identity');

    expect(response.headers.get('Content-Encoding')).toBe('identity');
    expect(await response.json()).toHaveProperty('snapshot.formatVersion', 1);
  });

  test('forbids caching of a backup', async () => {
    const response = await fetchStoredBackup('identity');

    expect(response.headers.get('Cache-Control')).toBe('no-store');
  });

  test.each([
    ['/backup', 401, {code: 'unauthorized', message: 'Authorization header must hold a bearer token'}],
    ['/unknown', 404, {code: 'routeNotFound', message: 'no route matches GET /unknown'}],
    ['/health', 200, {status: 'ok'}],
  ])('responds to GET %s without a token with %i', async (path, expectedStatus, expectedBody) => {
    const response = await fetch(`${server.baseUrl}${path}`);

    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toEqual(expectedBody);
  });

  test('names the invalid field in a 400 response', async () => {
    const response = await postJson(`${server.baseUrl}/auth/request`, {email: EMAIL, locale: 'fr'});

    expect(await response.json()).toEqual({code: 'invalidRequest', message: expect.stringContaining('body/locale')});
  });

  test.each(['/auth/request', '/auth/verify'])('limits the body of POST %s to 1 KiB', async (path) => {
    const response = await postJson(`${server.baseUrl}${path}`, {email: EMAIL.padEnd(1024), code: '123456'});

    expect(await response.json()).toEqual({code: 'payloadTooLarge', message: 'body must have at most 1024 bytes'});
  });

  test('allows no cross-origin request', async () => {
    expect(await getPreflightHeaders(server.baseUrl, ORIGIN)).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('CORS_ORIGIN', () => {
  const server = setUpTestServer({CORS_ORIGIN: ORIGIN});

  test('allows authenticated requests from that origin', async () => {
    expect(await getPreflightHeaders(server.baseUrl, ORIGIN)).toMatchObject({
      'access-control-allow-origin': ORIGIN,
      'access-control-allow-methods': 'GET, POST, PUT, DELETE',
      'access-control-allow-headers': 'authorization',
    });
  });

  test('exposes Retry-After to that origin', async () => {
    await server.requestCode(EMAIL);

    const response = await postJson(`${server.baseUrl}/auth/request`, {email: EMAIL}, {Origin: ORIGIN});

    expect(response.headers.get('Access-Control-Expose-Headers')).toBe('Retry-After');
  });

  test('allows no other origin', async () => {
    const headers = await getPreflightHeaders(server.baseUrl, 'http://localhost:9000');

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});
