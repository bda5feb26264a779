import {EMAIL} from '@/test/model/FakeServer';
import {launchPhone, launchSignedInPhone, launchUpToDatePhone} from '@/test/model/TestPhone';

jest.useFakeTimers();

test('keeps the session and the backup state', async () => {
  const phone = await launchUpToDatePhone();

  const relaunchedPhone = await launchPhone(phone);

  expect(relaunchedPhone.getStatus()).toBe('upToDate');
});

test('changes a status of running to failed', async () => {
  const phone = await launchSignedInPhone();
  phone.server.api.switches.slow = true;
  void phone.backupService.uploadBackup();
  await jest.advanceTimersByTimeAsync(0);

  const relaunchedPhone = await launchPhone(phone);

  expect(relaunchedPhone.backupService.getSummary()).toMatchObject({status: 'failed', reason: 'interrupted'});
});

test('deletes a token without a userId', async () => {
  const {tokenStore} = await launchSignedInPhone();

  await launchPhone({tokenStore});

  expect(await tokenStore.getToken()).toBeNull();
});

test('shows a userId without a token as signed out', async () => {
  const {database} = await launchSignedInPhone();

  const newPhone = await launchPhone({database});

  expect(newPhone.backupService.getSummary()).toEqual({status: 'signedOut', isSessionExpired: false, email: EMAIL});
});

test('launches signed out when reading the token fails', async () => {
  const phone = await launchSignedInPhone();
  jest.spyOn(phone.tokenStore, 'getToken').mockRejectedValue(new Error('keychain unavailable'));

  const relaunchedPhone = await launchPhone(phone);

  expect(relaunchedPhone.getStatus()).toBe('signedOut');
});

test('ignores an expired token that cannot be deleted', async () => {
  const phone = await launchSignedInPhone();
  jest.spyOn(phone.tokenStore, 'deleteToken').mockRejectedValue(new Error('keychain unavailable'));
  phone.server.api.switches.unauthorized = true;
  await Promise.allSettled([phone.backupService.uploadBackup()]);

  const relaunchedPhone = await launchPhone(phone);

  expect(relaunchedPhone.backupService.getSummary()).toMatchObject({status: 'signedOut', isSessionExpired: true});
});
