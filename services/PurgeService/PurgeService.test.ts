import {buildCategory, buildPerformer, buildRecord} from '@/test/helpers/fixtures';
import {buildTombstone, EARLIER, FIVE_RECORD_ROWS, LATER} from '@/test/model/mergeFixtures';
import {launchPhone, launchUpToDatePhone} from '@/test/model/TestPhone';

jest.useFakeTimers();

const DELETION_FIELDS = {updatedAt: EARLIER, deletedAt: EARLIER};
const DELETED_ROWS = {
  performers: [buildPerformer(DELETION_FIELDS)],
  categories: [buildCategory(DELETION_FIELDS)],
  records: [buildRecord(DELETION_FIELDS)],
  tombstones: [],
};
const PURGED_ROWS = {
  performers: [],
  categories: [],
  records: [],
  tombstones: [
    buildTombstone({entityType: 'performer', id: 'mika'}),
    buildTombstone({entityType: 'category', id: 'live'}),
    buildTombstone(),
  ],
};

async function readRowsAfterLaunch(rows: typeof DELETED_ROWS, launchTime: string) {
  const phone = await launchPhone({hasApiUrl: false});
  phone.insertRows(rows);
  jest.setSystemTime(new Date(launchTime));
  return (await launchPhone(phone)).readRows();
}

test('replaces soft-deleted rows with tombstones after a backup', async () => {
  const phone = await launchUpToDatePhone(DELETED_ROWS);

  expect(phone.readRows()).toEqual(PURGED_ROWS);
});

test('does not count a purge as a change', async () => {
  const phone = await launchUpToDatePhone(DELETED_ROWS);

  expect(phone.getStatus()).toBe('upToDate');
});

test('keeps soft-deleted rows at a launch 29 days later', async () => {
  expect(await readRowsAfterLaunch(DELETED_ROWS, '2026-03-02T00:00:00.000Z')).toEqual(DELETED_ROWS);
});

test('replaces soft-deleted rows with tombstones at a launch 30 days later', async () => {
  expect(await readRowsAfterLaunch(DELETED_ROWS, '2026-03-03T00:00:00.000Z')).toEqual(PURGED_ROWS);
});

test('keeps non-deleted rows', async () => {
  expect(await readRowsAfterLaunch(FIVE_RECORD_ROWS, '2036-01-01T00:00:00.000Z')).toEqual(FIVE_RECORD_ROWS);
});

test('purges a recently deleted record together with its performer', async () => {
  const records = [buildRecord({updatedAt: LATER, deletedAt: LATER})];

  const rows = await readRowsAfterLaunch({...DELETED_ROWS, records}, '2026-03-03T00:00:00.000Z');

  expect(rows.tombstones.map(({id}) => id)).toEqual(['mika', 'live', 'record-1']);
});
