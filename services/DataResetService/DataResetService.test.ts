import {DEFAULT_SETTINGS} from '@/services/SettingsService/settingsSchema';
import {buildTombstone, FIVE_RECORD_ROWS} from '@/test/model/mergeFixtures';
import {launchPhone, launchUpToDatePhone} from '@/test/model/TestPhone';

jest.useFakeTimers();

test.each([true, false])('deletes all rows and tombstones when hasApiUrl is %s', async (hasApiUrl) => {
  const phone = await launchPhone({hasApiUrl});
  phone.insertRows({...FIVE_RECORD_ROWS, tombstones: [buildTombstone({id: 'record-6'})]});

  await phone.dataResetService.deleteAllData();

  expect(phone.readRows()).toEqual({performers: [], categories: [], records: [], tombstones: []});
});

test('resets the settings', async () => {
  const phone = await launchPhone();
  await phone.settingsService.updateSettings('reminders', {monthEndEnabled: true});

  await phone.dataResetService.deleteAllData();

  expect(phone.settingsService.getSettings()).toEqual(DEFAULT_SETTINGS);
});

test('signs out while offline', async () => {
  const phone = await launchUpToDatePhone();
  phone.server.api.switches.offline = true;

  await phone.dataResetService.deleteAllData();

  expect(phone.backupService.getSummary()).toEqual({status: 'signedOut', isSessionExpired: false, email: null});
  expect(await phone.tokenStore.getToken()).toBeNull();
});

test('revokes the token on the server', async () => {
  const phone = await launchUpToDatePhone();
  const token = await phone.tokenStore.getToken();

  await phone.dataResetService.deleteAllData();

  await expect(phone.server.api.downloadBackup(token!)).rejects.toMatchObject({reason: 'unauthorized'});
});

test('leaves a backup that a merge restores completely', async () => {
  const phone = await launchUpToDatePhone(FIVE_RECORD_ROWS);
  await phone.dataResetService.deleteAllData();
  await phone.signIn();

  await phone.restoreBackup('merge');

  expect(phone.readRows()).toEqual(FIVE_RECORD_ROWS);
});

test('waits for a running upload, so that the emptied phone cannot overwrite the backup', async () => {
  const phone = await launchUpToDatePhone();
  phone.server.api.switches.slow = true;

  await Promise.all([
    phone.backupService.uploadBackup(),
    phone.dataResetService.deleteAllData(),
    jest.runAllTimersAsync(),
  ]);

  phone.server.api.switches.slow = false;
  await phone.signIn();
  await expect(phone.backupService.uploadBackup()).rejects.toMatchObject({reason: 'revisionConflict'});
});
