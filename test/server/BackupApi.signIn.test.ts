import {BACKUP_API_IMPLEMENTATIONS} from './helpers/backupApiImplementations';
import {countConcurrentResults, EMAIL, getWrongCode, OTHER_EMAIL} from './helpers/requests';

describe.each(BACKUP_API_IMPLEMENTATIONS)('%s', (_name, setUpFixture) => {
  const fixture = setUpFixture();

  function verifyWrongCodes(attemptCount, issuedCode) {
    return countConcurrentResults(attemptCount, () => fixture.api.verifyCode(EMAIL, getWrongCode(issuedCode)));
  }

  test('returns the same userId and a new token at each sign-in', async () => {
    const firstSession = await fixture.signIn(EMAIL);
    await fixture.advanceTime(60);

    const secondSession = await fixture.signIn(EMAIL);

    expect(secondSession.userId).toBe(firstSession.userId);
    expect(secondSession.token).not.toBe(firstSession.token);
  });

  test('normalizes the email and the code', async () => {
    const code = await fixture.requestCode(EMAIL);

    const session = await fixture.api.verifyCode(' Ｆａｎ＠Example.com ', `${code.slice(0, 3)}-${code.slice(3)} `);

    expect(session).toEqual({token: expect.any(String), userId: expect.any(String)});
  });

  test('rejects a list of addresses', async () => {
    await expect(fixture.requestCode(`${EMAIL}, ${OTHER_EMAIL}`)).rejects.toMatchObject({reason: 'invalidEmail'});
  });

  test('rejects a code with five digits', async () => {
    const code = await fixture.requestCode(EMAIL);

    await expect(fixture.api.verifyCode(EMAIL, code.slice(1))).rejects.toMatchObject({reason: 'wrongCode'});
  });

  test('rejects a code that was issued for another email', async () => {
    const code = await fixture.requestCode(OTHER_EMAIL);

    await expect(fixture.api.verifyCode(EMAIL, code)).rejects.toMatchObject({reason: 'expiredCode'});
  });

  test('accepts a code once among concurrent verifications', async () => {
    const code = await fixture.requestCode(EMAIL);

    const resultCounts = await countConcurrentResults(5, () => fixture.api.verifyCode(EMAIL, code));

    expect(resultCounts).toEqual({success: 1, expiredCode: 4});
  });

  test('accepts a code after 9 minutes', async () => {
    const code = await fixture.requestCode(EMAIL);
    await fixture.advanceTime(9 * 60);

    await expect(fixture.api.verifyCode(EMAIL, code)).resolves.toHaveProperty('token');
  });

  test('rejects a code after 10 minutes', async () => {
    const code = await fixture.requestCode(EMAIL);
    await fixture.advanceTime(10 * 60);

    await expect(fixture.api.verifyCode(EMAIL, code)).rejects.toMatchObject({reason: 'expiredCode'});
  });

  test('rejects a code after a new one was issued', async () => {
    const previousCode = await fixture.requestCode(EMAIL);
    await fixture.advanceTime(60);
    await fixture.requestCode(EMAIL);

    await expect(fixture.api.verifyCode(EMAIL, previousCode)).rejects.toMatchObject({reason: 'wrongCode'});
  });

  test('compares only 5 of 50 concurrent wrong codes', async () => {
    const code = await fixture.requestCode(EMAIL);

    expect(await verifyWrongCodes(50, code)).toEqual({wrongCode: 5, tooManyAttempts: 45});
  });

  test('accepts the issued code after 4 wrong codes', async () => {
    const code = await fixture.requestCode(EMAIL);
    await verifyWrongCodes(4, code);

    await expect(fixture.api.verifyCode(EMAIL, code)).resolves.toHaveProperty('token');
  });

  test('rejects the issued code after 5 wrong codes', async () => {
    const code = await fixture.requestCode(EMAIL);
    await verifyWrongCodes(5, code);

    await expect(fixture.api.verifyCode(EMAIL, code)).rejects.toMatchObject({reason: 'tooManyAttempts'});
  });

  test('accepts a new code after 50 attempts on the previous one', async () => {
    await verifyWrongCodes(50, await fixture.requestCode(EMAIL));
    await fixture.advanceTime(60);

    await expect(fixture.signIn(EMAIL)).resolves.toHaveProperty('token');
  });

  test('issues one code for concurrent requests', async () => {
    const resultCounts = await countConcurrentResults(10, () => fixture.requestCode(EMAIL));

    expect(resultCounts).toEqual({success: 1, rateLimited: 9});
  });

  test('reports the remaining cooldown', async () => {
    await fixture.requestCode(EMAIL);
    await fixture.advanceTime(20);

    const error = await fixture.requestCode(EMAIL).catch((rejection) => rejection);

    expect(error.retryAfterSeconds).toBeGreaterThan(0);
    expect(error.retryAfterSeconds).toBeLessThanOrEqual(40);
  });
});
