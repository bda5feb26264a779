import axios, {AxiosError} from 'axios';
import {buildRecord, buildSnapshot} from '@/test/helpers/fixtures';
import {HttpBackupApi} from './HttpBackupApi';

const VERSION = {revision: '0b0e2f0c-5b1d-4c55-9d55-6a1f0f6f4a11', updatedAt: '2026-01-01T00:00:00.000Z'};
const HTML = '<!doctype html><title>Wi-Fi login</title>';

// Replaces only the transport: axios still serializes requests and parses responses.
const transport = jest.fn();
axios.defaults.adapter = transport;
const api = new HttpBackupApi({baseUrl: 'https://backup.example.com', uploadHeaders: {'Content-Encoding': 'gzip'}});

const METHOD_CALLS = {
  requestCode: () => api.requestCode('fan@example.com', 'ja'),
  verifyCode: () => api.verifyCode('fan@example.com', '012345'),
  uploadBackup: () => api.uploadBackup('token', null, buildSnapshot()),
  downloadBackup: () => api.downloadBackup('token'),
  revokeSession: () => api.revokeSession('token'),
  deleteAccount: () => api.deleteAccount('token'),
};

function mockResponse(status, body, headers = {}) {
  transport.mockResolvedValue({status, headers, data: typeof body === 'string' ? body : JSON.stringify(body)});
}

function getSentRequest() {
  return transport.mock.lastCall[0];
}

afterEach(() => {
  transport.mockReset();
  jest.restoreAllMocks();
});

describe.each(Object.entries(METHOD_CALLS))('%s', (_method, callMethod) => {
  test('rejects with invalidResponse when a captive portal responds 200 with HTML', async () => {
    mockResponse(200, HTML);

    await expect(callMethod()).rejects.toMatchObject({name: 'BackupApiError', reason: 'invalidResponse'});
  });

  test('rejects with offline after one network error, without a retry', async () => {
    transport.mockRejectedValue(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

    await expect(callMethod()).rejects.toMatchObject({reason: 'offline'});
    expect(transport).toHaveBeenCalledTimes(1);
  });

  test('rejects with timeout when the 15 s signal aborts', async () => {
    const controller = new AbortController();
    jest.spyOn(AbortSignal, 'timeout').mockReturnValue(controller.signal);
    transport.mockImplementation(({signal}) => new Promise((_, reject) => signal.addEventListener('abort', reject)));

    const response = callMethod();
    controller.abort();

    await expect(response).rejects.toMatchObject({reason: 'timeout'});
    expect(AbortSignal.timeout).toHaveBeenCalledWith(15_000);
  });
});

test('uploads a string body with Content-Encoding: gzip, which React Native compresses', async () => {
  mockResponse(200, VERSION);

  await METHOD_CALLS.uploadBackup();

  expect(getSentRequest()).toMatchObject({
    data: JSON.stringify({baseRevision: null, snapshot: buildSnapshot()}),
    headers: {Authorization: 'Bearer token', 'Content-Encoding': 'gzip', 'Content-Type': 'application/json'},
  });
});

test('sends uploadHeaders with no other request', async () => {
  mockResponse(204, '');

  await METHOD_CALLS.requestCode();

  expect(getSentRequest().headers.has('Content-Encoding')).toBe(false);
});

test('sends the locale with a code request', async () => {
  mockResponse(204, '');

  await METHOD_CALLS.requestCode();

  expect(getSentRequest().data).toBe('{"email":"fan@example.com","locale":"ja"}');
});

test.each([
  [302, 'invalidResponse'],
  [401, 'unauthorized'],
  [404, 'requestRefused'],
  [408, 'timeout'],
  [409, 'requestRefused'],
  [413, 'payloadTooLarge'],
  [429, 'rateLimited'],
  [503, 'serverError'],
  [511, 'invalidResponse'],
])('maps a %i response with HTML to %s', async (status, reason) => {
  mockResponse(status, HTML);

  await expect(api.downloadBackup('token')).rejects.toMatchObject({reason});
});

test.each([
  [400, 'unknownCode', 'requestRefused'],
  [404, 'routeNotFound', 'requestRefused'],
  [413, 'payloadTooLarge', 'payloadTooLarge'],
  [503, 'mailFailed', 'mailFailed'],
])('maps a %i response with code %s to %s', async (status, code, reason) => {
  mockResponse(status, {code, message: ''});

  await expect(api.downloadBackup('token')).rejects.toMatchObject({reason});
});

test.each([
  ['42', 42],
  ['0', 0],
  ['Fri, 01 Jan 2027 00:00:00 GMT', null],
  [undefined, null],
])('parses Retry-After %s as %s', async (header, retryAfterSeconds) => {
  mockResponse(429, {code: 'rateLimited', message: ''}, {'retry-after': header});

  await expect(METHOD_CALLS.requestCode()).rejects.toMatchObject({retryAfterSeconds});
});

test.each([
  ['a newer formatVersion', 'unsupportedFormat', {formatVersion: 2, entries: []}],
  ['a record without its performer', 'invalidResponse', buildSnapshot({records: [buildRecord()]})],
])('rejects a downloaded snapshot with %s as %s', async (_description, reason, snapshot) => {
  mockResponse(200, {...VERSION, snapshot});

  await expect(api.downloadBackup('token')).rejects.toMatchObject({reason});
});
