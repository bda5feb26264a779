import {sql} from 'drizzle-orm';
import type {Snapshot} from '@/contract/snapshot';
import {buildCategory, buildPerformer, buildRecord, buildSnapshot} from '@/test/helpers/fixtures';
import {EMAIL} from '@/test/model/FakeServer';
import {buildTombstone, FIVE_RECORD_ROWS, LATER} from '@/test/model/mergeFixtures';
import {launchSignedInPhone, launchUpToDatePhone} from '@/test/model/TestPhone';
import {BackupApiError} from '@/types/dependencies/BackupApiError';

jest.useFakeTimers({now: new Date('2026-06-01T00:00:00.000Z')});

const BACKUP_SETTINGS = {weekStart: 'mon', lastPerformerId: 'mika'} as const;
const LOCAL_ROWS = {
  performers: [buildPerformer({id: 'rin', name: 'Rin'})],
  categories: [buildCategory({id: 'event', name: 'Event'})],
  records: [buildRecord({id: 'local-record', performerId: 'rin', categoryId: 'event'})],
  tombstones: [buildTombstone({id: 'local-deletion'})],
};

async function launchPhoneWithBackup(localRows: Partial<Snapshot>, backupFields: Partial<Snapshot> = {}) {
  const phone = await launchSignedInPhone(localRows);
  phone.server.api.seedBackup(EMAIL, buildSnapshot({...FIVE_RECORD_ROWS, ...backupFields}));
  return phone;
}

describe('previewRestore', () => {
  test('returns null when the account has no backup', async () => {
    const phone = await launchSignedInPhone();

    expect(await phone.previewRestore()).toBeNull();
  });

  test('stops reporting up to date when the server no longer has the backup', async () => {
    const phone = await launchUpToDatePhone();
    jest.spyOn(phone.server.api, 'downloadBackup').mockResolvedValue(null);

    await phone.previewRestore();

    expect(phone.getStatus()).toBe('neverBackedUp');
  });

  test('returns the time and size of the backup', async () => {
    const phone = await launchSignedInPhone();
    const {updatedAt} = phone.server.api.seedBackup(EMAIL, buildSnapshot(FIVE_RECORD_ROWS));

    expect(await phone.previewRestore()).toMatchObject({backedUpAt: updatedAt, recordCount: 5, performerCount: 1});
  });

  test('does not allow a later upload to overwrite the backup', async () => {
    const phone = await launchPhoneWithBackup(LOCAL_ROWS);

    await phone.previewRestore();

    await expect(phone.backupService.uploadBackup()).rejects.toMatchObject({reason: 'revisionConflict'});
  });

  test.each(['offline', 'timeout', 'serverError', 'invalidResponse', 'unsupportedFormat'] as const)(
    'stores the reason %s and changes no row',
    async (reason) => {
      const phone = await launchPhoneWithBackup(LOCAL_ROWS);
      jest.spyOn(phone.server.api, 'downloadBackup').mockRejectedValue(new BackupApiError(reason));

      await expect(phone.previewRestore()).rejects.toMatchObject({reason});

      expect(phone.backupService.getSummary()).toMatchObject({status: 'failed', operation: 'restore', reason});
      expect(phone.readRows()).toEqual(LOCAL_ROWS);
    },
  );

  test('signs the user out after a 401 reply', async () => {
    const phone = await launchPhoneWithBackup({});
    phone.server.api.switches.unauthorized = true;

    await expect(phone.previewRestore()).rejects.toMatchObject({reason: 'unauthorized'});

    expect(phone.getStatus()).toBe('signedOut');
  });
});

describe.each(['merge', 'replace'] as const)('applyRestore in mode %s', (mode) => {
  test('restores every field on a fresh install', async () => {
    const rows = {
      performers: [buildPerformer({name: '👩‍🎤'.repeat(40), group: "O'Hara 22%", archived: true, sortOrder: -1024})],
      categories: [buildCategory({name: '{{count}}'})],
      records: [buildRecord({count: 999, categoryId: 'live', memo: '生誕祭 i>3'})],
      tombstones: [buildTombstone({entityType: 'performer', id: 'mika-2', replacementId: 'mika'})],
    };
    const oldPhone = await launchSignedInPhone(rows);
    await oldPhone.backupService.uploadBackup();
    const newPhone = await launchSignedInPhone({}, oldPhone.server);

    await newPhone.restoreBackup(mode);

    expect(newPhone.readRows()).toEqual(rows);
  });

  test('returns the number of changed records', async () => {
    const phone = await launchPhoneWithBackup({performers: [buildPerformer()], records: [buildRecord({count: 9})]});

    const {changes} = await phone.restoreBackup(mode);

    expect(changes.records).toEqual({addedCount: 4, updatedCount: 1, removedCount: 0});
  });

  test('adopts the settings of the backup on a phone without records', async () => {
    const phone = await launchPhoneWithBackup({performers: LOCAL_ROWS.performers}, {settings: BACKUP_SETTINGS});

    await phone.restoreBackup(mode);

    expect(phone.settingsService.getSettings().app).toEqual(BACKUP_SETTINGS);
  });

  test('is up to date when the result equals a backup that holds a soft-deleted row', async () => {
    const records = [buildRecord({updatedAt: LATER, deletedAt: LATER})];
    const phone = await launchPhoneWithBackup({}, {records, settings: BACKUP_SETTINGS});

    await phone.restoreBackup(mode);

    expect(phone.getStatus()).toBe('upToDate');
  });

  test('keeps the restored rows when storing the settings fails', async () => {
    const phone = await launchPhoneWithBackup({}, {settings: BACKUP_SETTINGS});
    jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    const result = await phone.restoreBackup(mode);

    expect(result.hasSettingsError).toBe(true);
    expect(phone.readRows()).toEqual(FIVE_RECORD_ROWS);
  });

  test.each([
    ['the third record', "INSERT ON records WHEN NEW.id = 'record-3'"],
    ['baseRevision', 'UPDATE OF base_revision ON backup_state'],
  ])('changes nothing when writing %s fails', async (_description, triggerEvent) => {
    const phone = await launchPhoneWithBackup(LOCAL_ROWS, {settings: BACKUP_SETTINGS});
    phone.database.run(
      sql.raw(`CREATE TRIGGER fail_write BEFORE ${triggerEvent} BEGIN SELECT RAISE(ABORT, 'disk full'); END`),
    );

    await expect(phone.restoreBackup(mode)).rejects.toThrow('disk full');

    expect(phone.backupService.buildSnapshot()).toEqual(buildSnapshot(LOCAL_ROWS));
    expect(phone.backupService.getSummary()).toMatchObject({reason: 'localError', lastBackupAt: null});
  });

  test('rejects a preview that another user downloaded', async () => {
    const phone = await launchPhoneWithBackup(LOCAL_ROWS);
    const preview = await phone.previewRestore();
    await phone.signIn('other@example.com');

    await expect(phone.restoreService.applyRestore(preview, mode)).rejects.toThrow('preview.userId');
  });
});

describe('Merge', () => {
  test('keeps a record that was logged after the preview', async () => {
    const phone = await launchPhoneWithBackup(FIVE_RECORD_ROWS);
    const preview = await phone.previewRestore();
    const record = phone.createRecord();

    await phone.restoreService.applyRestore(preview, 'merge');

    expect(phone.recordService.findRecord(record.id)).toEqual(record);
  });

  test('keeps the settings of a phone with records', async () => {
    const phone = await launchPhoneWithBackup(LOCAL_ROWS, {settings: BACKUP_SETTINGS});

    await phone.restoreBackup('merge');

    expect(phone.settingsService.getSettings().app).toEqual({weekStart: 'sun', lastPerformerId: null});
  });

  test.each([
    ['rows', LOCAL_ROWS, {}],
    ['deletion', {tombstones: [buildTombstone()]}, {}],
    ['week start', FIVE_RECORD_ROWS, {settings: BACKUP_SETTINGS}],
  ])('reports the kept local %s as not backed up', async (_description, localRows, backupFields) => {
    const phone = await launchPhoneWithBackup(localRows, backupFields);

    await phone.restoreBackup('merge');

    expect(phone.getStatus()).toBe('changesNotBackedUp');
  });

  test('allows the next upload, which holds the records of both sides', async () => {
    const phone = await launchPhoneWithBackup(LOCAL_ROWS);
    await phone.restoreBackup('merge');

    await phone.backupService.uploadBackup();

    expect(await phone.previewRestore()).toMatchObject({recordCount: 6});
  });
});

describe('Merge after Live and Mika were created again', () => {
  const recreatedRows = {
    performers: [buildPerformer({id: 'new-mika', createdAt: LATER})],
    categories: [buildCategory({id: 'new-live', createdAt: LATER})],
    records: [buildRecord({id: 'new-record', count: 6, performerId: 'new-mika', categoryId: 'new-live'})],
  };

  test('offers to combine the two Mikas', async () => {
    const phone = await launchPhoneWithBackup(recreatedRows);

    const {performerPairs} = await phone.restoreBackup('merge');

    expect(performerPairs).toMatchObject([{localPerformer: {id: 'new-mika'}, backupPerformer: {id: 'mika'}}]);
  });

  test('does not repeat a declined offer', async () => {
    const phone = await launchPhoneWithBackup(recreatedRows);
    await phone.restoreBackup('merge');

    const {performerPairs} = await phone.restoreBackup('merge');

    expect(performerPairs).toEqual([]);
  });

  test('leaves one Live, one Mika and each record once after a second merge', async () => {
    const phone = await launchPhoneWithBackup(recreatedRows);
    await phone.restoreBackup('merge');
    await phone.deduplicationService.combinePerformers('new-mika', 'mika');

    await phone.restoreBackup('merge');

    expect(phone.readRows()).toMatchObject({
      performers: [{id: 'mika'}],
      categories: [{id: 'live'}],
      records: [6, 1, 2, 3, 4, 5].map((count) => ({count, performerId: 'mika', categoryId: 'live'})),
    });
  });
});

describe('Replace', () => {
  test('discards the local rows, tombstones and settings', async () => {
    const phone = await launchPhoneWithBackup(LOCAL_ROWS, {settings: BACKUP_SETTINGS});

    await phone.restoreBackup('replace');

    expect(phone.backupService.buildSnapshot()).toEqual(
      buildSnapshot({...FIVE_RECORD_ROWS, settings: BACKUP_SETTINGS}),
    );
  });

  test('restores a record that was deleted only on this phone', async () => {
    const phone = await launchPhoneWithBackup(FIVE_RECORD_ROWS);
    phone.recordService.deleteRecord('record-1');

    await phone.restoreBackup('replace');

    expect(phone.readRows()).toEqual(FIVE_RECORD_ROWS);
  });

  test('writes more values than one SQLite statement can bind', async () => {
    const records = Array.from({length: 4000}, (_value, index) => buildRecord({id: `record-${index}`}));
    const phone = await launchPhoneWithBackup({}, {records});

    await phone.restoreBackup('replace');

    expect(phone.readRows().records).toHaveLength(4000);
  });
});
