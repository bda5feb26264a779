import {EMAIL} from '@/test/model/FakeServer';
import {FIVE_RECORD_ROWS} from '@/test/model/mergeFixtures';
import {launchPhone, launchSignedInPhone, launchUpToDatePhone} from '@/test/model/TestPhone';
import {BackupApiError} from '@/types/dependencies/BackupApiError';

jest.useFakeTimers();

describe('requestCode', () => {
  test('passes the locale to the API', async () => {
    const phone = await launchPhone();
    const requestCode = jest.spyOn(phone.server.api, 'requestCode');

    await phone.authService.requestCode(EMAIL, 'ja');

    expect(requestCode).toHaveBeenCalledWith(EMAIL, 'ja');
  });

  test.each(['invalidEmail', 'rateLimited', 'mailFailed', 'offline'] as const)('rejects with %s', async (reason) => {
    const phone = await launchPhone();
    jest.spyOn(phone.server.api, 'requestCode').mockRejectedValue(new BackupApiError(reason));

    await expect(phone.authService.requestCode(EMAIL, 'en')).rejects.toMatchObject({reason});
  });
});

describe('verifyCode', () => {
  test('signs in under the normalized email', async () => {
    const phone = await launchPhone();

    await phone.signIn(' Ｆａｎ@Example.com ');

    expect(phone.backupService.getSummary()).toEqual({
      status: 'neverBackedUp',
      email: 'fan@example.com',
      lastBackupAt: null,
    });
  });

  test.each(['wrongCode', 'expiredCode', 'tooManyAttempts', 'offline'] as const)(
    'stays signed out after %s',
    async (reason) => {
      const phone = await launchPhone();
      jest.spyOn(phone.server.api, 'verifyCode').mockRejectedValue(new BackupApiError(reason));

      await expect(phone.signIn()).rejects.toMatchObject({reason});

      expect(phone.getStatus()).toBe('signedOut');
    },
  );

  test('keeps the backup state for the same user', async () => {
    const phone = await launchUpToDatePhone();
    await phone.authService.signOut();

    await phone.signIn();

    expect(phone.getStatus()).toBe('upToDate');
  });

  test('resets the backup state for another user', async () => {
    const phone = await launchUpToDatePhone();
    await phone.authService.signOut();

    await phone.signIn('other@example.com');

    expect(phone.backupService.getSummary()).toEqual({
      status: 'neverBackedUp',
      email: 'other@example.com',
      lastBackupAt: null,
    });
  });

  test('replaces an expired session', async () => {
    const phone = await launchUpToDatePhone();
    phone.server.api.switches.unauthorized = true;
    await Promise.allSettled([phone.backupService.uploadBackup()]);

    await phone.signIn();

    expect((await launchPhone(phone)).getStatus()).toBe('upToDate');
  });

  test('does not keep the token of the previous user when storing the new token fails', async () => {
    const phone = await launchSignedInPhone();
    jest.spyOn(phone.tokenStore, 'setToken').mockRejectedValue(new Error('keychain unavailable'));

    await expect(phone.signIn('other@example.com')).rejects.toThrow('keychain unavailable');

    expect((await launchPhone(phone)).getStatus()).toBe('signedOut');
  });
});

describe.each(['signOut', 'deleteAccount'] as const)('%s', (methodName) => {
  test('keeps the local rows', async () => {
    const phone = await launchSignedInPhone(FIVE_RECORD_ROWS);

    await phone.authService[methodName]();

    expect(phone.readRows()).toEqual(FIVE_RECORD_ROWS);
  });

  test('waits for a running upload', async () => {
    const phone = await launchSignedInPhone();
    jest.spyOn(phone.server.api, 'uploadBackup').mockReturnValue(new Promise(() => undefined));
    void phone.backupService.uploadBackup();

    void phone.authService[methodName]();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.getStatus()).toBe('running');
  });

  test('deletes the stored token', async () => {
    const phone = await launchSignedInPhone();

    await phone.authService[methodName]();

    expect(await phone.tokenStore.getToken()).toBeNull();
  });

  test('invalidates the token on the server', async () => {
    const phone = await launchSignedInPhone();
    const token = await phone.tokenStore.getToken();

    await phone.authService[methodName]();

    await expect(phone.server.api.downloadBackup(token!)).rejects.toMatchObject({reason: 'unauthorized'});
  });
});

// The slow switch never replies here, because the fake timers do not advance.
test.each(['offline', 'slow', 'serverError', 'unauthorized'] as const)(
  'signOut succeeds with the %s switch on',
  async (switchName) => {
    const phone = await launchSignedInPhone();
    phone.server.api.switches[switchName] = true;

    await phone.authService.signOut();

    expect(phone.backupService.getSummary()).toEqual({status: 'signedOut', isSessionExpired: false, email: EMAIL});
  },
);

test('deleteAccount removes the email from the phone', async () => {
  const phone = await launchUpToDatePhone();

  await phone.authService.deleteAccount();

  expect(phone.backupService.getSummary()).toEqual({status: 'signedOut', isSessionExpired: false, email: null});
});

test('deleteAccount deletes the backup', async () => {
  const phone = await launchUpToDatePhone();

  await phone.authService.deleteAccount();

  await phone.signIn();
  expect(await phone.previewRestore()).toBeNull();
});

test.each([
  ['offline', 'upToDate'],
  ['serverError', 'upToDate'],
  ['unauthorized', 'signedOut'],
] as const)('deleteAccount that fails with %s leaves the status %s', async (reason, expectedStatus) => {
  const phone = await launchUpToDatePhone();
  phone.server.api.switches[reason] = true;

  await expect(phone.authService.deleteAccount()).rejects.toMatchObject({reason});

  expect(phone.getStatus()).toBe(expectedStatus);
});
