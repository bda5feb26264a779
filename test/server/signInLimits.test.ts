import {countConcurrentResults, EMAIL, getWrongCode, postJson} from './helpers/requests';
import {setUpTestServer} from './helpers/setUpTestServer';

const HOUR_SECONDS = 60 * 60;

/** Resolves to the number of 429 responses to 61 code requests for distinct emails. */
async function countRateLimitedRequests(baseUrl, getForwardedFor) {
  const responses = await Promise.all(
    Array.from({length: 61}, (_, index) =>
      postJson(
        `${baseUrl}/auth/request`,
        {email: `fan${index}@example.com`},
        {'X-Forwarded-For': getForwardedFor(index)},
      ),
    ),
  );
  return responses.filter((response) => response.status === 429).length;
}

describe('default configuration', () => {
  const server = setUpTestServer();

  async function repeatEachMinute(count, action) {
    for (let index = 0; index < count; index += 1) {
      await action();
      await server.advanceTime(60);
    }
  }

  async function failVerifications(attemptCount) {
    const wrongCode = getWrongCode(await server.requestCode(EMAIL));
    await countConcurrentResults(attemptCount, () => server.api.verifyCode(EMAIL, wrongCode));
  }

  test('rejects a new code for the rest of the day after 10 failed verifications', async () => {
    await repeatEachMinute(2, () => failVerifications(5));

    const error = await server.signIn(EMAIL).catch((rejection) => rejection);

    expect(error.reason).toBe('tooManyAttempts');
    expect(error.retryAfterSeconds).toBeGreaterThan(23 * HOUR_SECONDS);
  });

  test('holds the daily failure limit under concurrent verifications', async () => {
    await repeatEachMinute(2, () => failVerifications(4));
    const wrongCode = getWrongCode(await server.requestCode(EMAIL));

    const resultCounts = await countConcurrentResults(50, () => server.api.verifyCode(EMAIL, wrongCode));

    expect(resultCounts).toEqual({wrongCode: 2, tooManyAttempts: 48});
  });

  test('accepts a code 24 hours after 10 failed verifications', async () => {
    await repeatEachMinute(2, () => failVerifications(5));
    await server.advanceTime(24 * HOUR_SECONDS);

    await expect(server.signIn(EMAIL)).resolves.toHaveProperty('token');
  });

  test('does not count a successful verification as a failure', async () => {
    await repeatEachMinute(3, () => failVerifications(3));
    await repeatEachMinute(1, () => server.signIn(EMAIL));

    await expect(server.signIn(EMAIL)).resolves.toHaveProperty('token');
  });

  test('sends no email for the rest of the day after 10 emails to one address', async () => {
    await repeatEachMinute(10, () => server.requestCode(EMAIL));

    const error = await server.requestCode(EMAIL).catch((rejection) => rejection);

    expect(error.reason).toBe('rateLimited');
    expect(error.retryAfterSeconds).toBeGreaterThan(23 * HOUR_SECONDS);
  });

  test('does not count requests during the cooldown toward the daily email limit', async () => {
    await countConcurrentResults(20, () => server.requestCode(EMAIL));
    await server.advanceTime(60);

    await server.requestCode(EMAIL);

    expect(server.inbox.emails).toHaveLength(2);
  });

  test('does not count failed sends toward the cooldown or the daily email limit', async () => {
    server.inbox.isRejecting = true;
    for (let index = 0; index < 10; index += 1) {
      await expect(server.requestCode(EMAIL)).rejects.toMatchObject({reason: 'mailFailed'});
    }
    server.inbox.isRejecting = false;

    await expect(server.signIn(EMAIL)).resolves.toHaveProperty('token');
  });

  test('allows 60 code requests for each IP address, and ignores X-Forwarded-For', async () => {
    expect(await countRateLimitedRequests(server.baseUrl, (index) => `192.0.2.${index}`)).toBe(1);
  });
});

describe('TRUST_PROXY=loopback', () => {
  const server = setUpTestServer({TRUST_PROXY: 'loopback'});

  test('limits each forwarded address separately', async () => {
    expect(await countRateLimitedRequests(server.baseUrl, (index) => `192.0.2.${index}`)).toBe(0);
  });

  test('uses only the address that the proxy appended', async () => {
    expect(await countRateLimitedRequests(server.baseUrl, (index) => `192.0.2.${index}, 198.51.100.1`)).toBe(1);
  });
});
