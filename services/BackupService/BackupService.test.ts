import {buildPerformer, buildRecord, buildSnapshot} from '@/test/helpers/fixtures';
import {EMAIL} from '@/test/model/FakeServer';
import {FIVE_RECORD_ROWS} from '@/test/model/mergeFixtures';
import {launchPhone, launchSignedInPhone, launchUpToDatePhone, type TestPhone} from '@/test/model/TestPhone';
import {BackupApiError} from '@/types/dependencies/BackupApiError';

jest.useFakeTimers({now: new Date('2026-06-01T00:00:00.000Z')});

/** Runs `callback` between the server's write and its reply to the next upload. */
function interceptNextUpload({server: {api}}: TestPhone, callback: () => unknown) {
  const uploadBackup = api.uploadBackup.bind(api);
  jest.spyOn(api, 'uploadBackup').mockImplementationOnce(async (...parameters) => {
    const version = await uploadBackup(...parameters);
    await callback();
    return version;
  });
}

const LOCAL_CHANGES: [string, (phone: TestPhone) => unknown][] = [
  ['an added record', (phone) => phone.createRecord()],
  ['an edited record', (phone) => phone.recordService.updateRecord('record-1', buildRecord({count: 9}))],
  ['a deleted record', (phone) => phone.recordService.deleteRecord('record-1')],
  ['an added performer', (phone) => phone.createPerformer({name: 'Rin'})],
  ['an edited performer', (phone) => phone.performerService.updatePerformer('mika', {archived: true})],
  ['an added category', (phone) => phone.categoryService.createCategory({name: 'Event'})],
  ['a renamed category', (phone) => phone.categoryService.renameCategory('live', {name: 'Event'})],
  ['a changed week start', (phone) => phone.settingsService.updateSettings('app', {weekStart: 'mon'})],
];

describe('getSummary', () => {
  test('is unavailable without an API URL', async () => {
    const phone = await launchPhone({hasApiUrl: false});

    expect(phone.backupService.getSummary()).toEqual({status: 'unavailable'});
  });

  test('has the time of the last upload', async () => {
    const phone = await launchSignedInPhone(FIVE_RECORD_ROWS);
    jest.setSystemTime(new Date('2026-12-24T22:10:00.000Z'));

    await phone.backupService.uploadBackup();

    expect(phone.backupService.getSummary()).toEqual({
      status: 'upToDate',
      email: EMAIL,
      lastBackupAt: '2026-12-24T22:10:00.000Z',
    });
  });

  test.each(LOCAL_CHANGES)('reports %s after the upload as not backed up', async (_description, applyChange) => {
    const phone = await launchUpToDatePhone();

    await applyChange(phone);

    expect(phone.getStatus()).toBe('changesNotBackedUp');
  });

  test.each(LOCAL_CHANGES)('reports %s during the upload as not backed up', async (_description, applyChange) => {
    const phone = await launchSignedInPhone(FIVE_RECORD_ROWS);
    interceptNextUpload(phone, () => applyChange(phone));

    await phone.backupService.uploadBackup();

    expect(phone.getStatus()).toBe('changesNotBackedUp');
  });

  test('reports combining two performers without records as not backed up', async () => {
    const phone = await launchUpToDatePhone({performers: [buildPerformer(), buildPerformer({id: 'mika-2'})]});

    await phone.deduplicationService.combinePerformers('mika', 'mika-2');

    expect(phone.getStatus()).toBe('changesNotBackedUp');
  });

  test('returns the same object while nothing changes', async () => {
    const {backupService} = await launchUpToDatePhone();

    expect(backupService.getSummary()).toBe(backupService.getSummary());
  });
});

describe('addChangeListener', () => {
  test('reports the start and the end of an upload', async () => {
    const phone = await launchSignedInPhone();
    const statuses = new Set();
    phone.backupService.addChangeListener(() => statuses.add(phone.getStatus()));

    await phone.backupService.uploadBackup();

    expect([...statuses]).toEqual(['running', 'upToDate']);
  });

  test('does not call a removed listener', async () => {
    const phone = await launchSignedInPhone();
    const listener = jest.fn();
    const removeListener = phone.backupService.addChangeListener(listener);
    removeListener();

    await phone.backupService.uploadBackup();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('uploadBackup', () => {
  test('uploads the rows and the settings', async () => {
    const phone = await launchSignedInPhone(FIVE_RECORD_ROWS);
    const settings = {weekStart: 'mon', lastPerformerId: 'mika'} as const;
    await phone.settingsService.updateSettings('app', settings);

    await phone.backupService.uploadBackup();

    expect((await phone.previewRestore()).backup.snapshot).toEqual(buildSnapshot({...FIVE_RECORD_ROWS, settings}));
  });

  test('does not overwrite the backup from an empty phone', async () => {
    const {server} = await launchUpToDatePhone();
    const emptyPhone = await launchSignedInPhone({}, server);

    await expect(emptyPhone.backupService.uploadBackup()).rejects.toMatchObject({reason: 'revisionConflict'});

    expect(await emptyPhone.previewRestore()).toMatchObject({recordCount: 5});
  });

  test('keeps a record that was deleted during the upload deleted after a merge', async () => {
    const phone = await launchSignedInPhone(FIVE_RECORD_ROWS);
    interceptNextUpload(phone, () => phone.recordService.deleteRecord('record-1'));
    await phone.backupService.uploadBackup();

    await phone.restoreBackup('merge');

    expect(phone.recordService.findRecord('record-1')).toBeNull();
  });

  test('is up to date after a lost reply and a merge', async () => {
    const phone = await launchSignedInPhone(FIVE_RECORD_ROWS);
    interceptNextUpload(phone, () => Promise.reject(new BackupApiError('timeout')));
    await Promise.allSettled([phone.backupService.uploadBackup()]);

    await phone.restoreBackup('merge');

    expect(phone.getStatus()).toBe('upToDate');
  });

  test('runs two simultaneous calls in sequence, without a revision conflict', async () => {
    const phone = await launchSignedInPhone(FIVE_RECORD_ROWS);

    await Promise.all([phone.backupService.uploadBackup(), phone.backupService.uploadBackup()]);

    expect(phone.getStatus()).toBe('upToDate');
  });

  test('signs the user out after a 401 reply', async () => {
    const phone = await launchSignedInPhone();
    phone.server.api.switches.unauthorized = true;

    await expect(phone.backupService.uploadBackup()).rejects.toMatchObject({reason: 'unauthorized'});

    expect(phone.backupService.getSummary()).toEqual({status: 'signedOut', isSessionExpired: true, email: EMAIL});
    expect(await phone.tokenStore.getToken()).toBeNull();
  });

  test('does not report an expired session to a user who never signed in', async () => {
    const phone = await launchPhone();

    await expect(phone.backupService.uploadBackup()).rejects.toMatchObject({reason: 'unauthorized'});

    expect(phone.backupService.getSummary()).toEqual({status: 'signedOut', isSessionExpired: false, email: null});
  });
});

// The API client reports the HTML page of a captive portal as invalidResponse.
describe.each([
  'offline',
  'timeout',
  'revisionConflict',
  'payloadTooLarge',
  'rateLimited',
  'requestRefused',
  'serverError',
  'invalidResponse',
] as const)('an upload that fails with %s', (reason) => {
  async function failUpload(phone: TestPhone) {
    jest.spyOn(phone.server.api, 'uploadBackup').mockRejectedValueOnce(new BackupApiError(reason));
    await expect(phone.backupService.uploadBackup()).rejects.toMatchObject({reason});
  }

  test('stores the reason', async () => {
    const phone = await launchSignedInPhone();

    await failUpload(phone);

    expect(phone.backupService.getSummary()).toMatchObject({status: 'failed', operation: 'backup', reason});
  });

  test('purges nothing', async () => {
    const phone = await launchSignedInPhone(FIVE_RECORD_ROWS);
    phone.recordService.deleteRecord('record-1');
    const expectedRows = phone.readRows();

    await failUpload(phone);

    expect(phone.readRows()).toEqual(expectedRows);
  });

  test('is cleared by a successful upload', async () => {
    const phone = await launchSignedInPhone();
    await failUpload(phone);

    await phone.backupService.uploadBackup();

    expect(phone.getStatus()).toBe('upToDate');
  });
});
