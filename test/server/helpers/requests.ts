import {once} from 'node:events';
import http from 'node:http';

export const EMAIL = 'fan@example.com';
export const OTHER_EMAIL = 'other@example.com';

export function getWrongCode(issuedCode: string) {
  return issuedCode === '000000' ? '000001' : '000000';
}

/** Runs `action` `count` times concurrently, and counts the results by `BackupApiError` reason or as `success`. */
export async function countConcurrentResults(count: number, action: (index: number) => Promise<unknown>) {
  const results = await Promise.allSettled(Array.from({length: count}, (_, index) => action(index)));
  const resultCounts: Record<string, number> = {};
  for (const result of results) {
    const key = result.status === 'fulfilled' ? 'success' : result.reason.reason;
    resultCounts[key] = (resultCounts[key] ?? 0) + 1;
  }
  return resultCounts;
}

export function postJson(url: string, body: unknown, headers = {}) {
  return fetch(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', ...headers},
    body: JSON.stringify(body),
  });
}

/** Sends the headers of PUT /backup. The caller writes the body. */
export function openUpload(baseUrl: string, token: string, headers = {}) {
  const request = http.request(`${baseUrl}/backup`, {
    method: 'PUT',
    agent: new http.Agent({keepAlive: true}),
    headers: {Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers},
  });
  request.flushHeaders();
  return request;
}

export function readStatus(request: http.ClientRequest) {
  // The error listener stays, because the server can close the connection after an early response.
  return new Promise<number>((resolve, reject) => {
    request.on('response', (response) => resolve(response.resume().statusCode)).on('error', reject);
  });
}

export async function abortAfterWriting(request: http.ClientRequest, chunk: Buffer) {
  request.write(chunk, () => request.destroy());
  await once(request, 'error');
}
