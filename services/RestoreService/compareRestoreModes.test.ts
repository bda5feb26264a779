import {buildCategory, buildPerformer, buildRecord, buildSnapshot} from '@/test/helpers/fixtures';
import {buildTombstone, FIVE_RECORD_ROWS, LATER} from '@/test/model/mergeFixtures';
import {compareRestoreModes} from './compareRestoreModes';

describe('with one record for each kind of difference', () => {
  const local = buildSnapshot({
    performers: [buildPerformer()],
    records: [
      buildRecord({id: 'equal'}),
      buildRecord({id: 'only-local', date: '2026-01-02'}),
      buildRecord({id: 'newer-local', date: '2026-01-04', count: 2, updatedAt: LATER}),
      buildRecord({id: 'newer-backup', date: '2026-01-05'}),
      buildRecord({id: 'deleted-local', date: '2026-01-06', updatedAt: LATER, deletedAt: LATER}),
      buildRecord({id: 'deleted-backup', date: '2026-01-07'}),
    ],
  });
  const backup = buildSnapshot({
    performers: [buildPerformer({name: 'ミカ', color: '#3FA9F5', updatedAt: LATER})],
    categories: [buildCategory()],
    records: [
      buildRecord({id: 'equal'}),
      buildRecord({id: 'only-backup', date: '2026-01-03'}),
      buildRecord({id: 'newer-local', date: '2026-01-04'}),
      buildRecord({
        id: 'newer-backup',
        date: '2026-01-09',
        count: 3,
        categoryId: 'live',
        memo: 'Encore',
        updatedAt: LATER,
      }),
      buildRecord({id: 'deleted-local', date: '2026-01-06'}),
      buildRecord({id: 'deleted-backup', updatedAt: LATER, deletedAt: LATER}),
    ],
  });

  test('counts the non-deleted rows of the backup', () => {
    expect(compareRestoreModes(local, backup)).toMatchObject({recordCount: 5, performerCount: 1});
  });

  test('counts what Merge changes', () => {
    expect(compareRestoreModes(local, backup).merge).toEqual({
      records: {addedCount: 1, updatedCount: 1, removedCount: 1},
      performers: {addedCount: 0, updatedCount: 1, removedCount: 0},
      categories: {addedCount: 1, updatedCount: 0, removedCount: 0},
    });
  });

  test('counts what Replace changes', () => {
    expect(compareRestoreModes(local, backup).replace.records).toEqual({
      addedCount: 2,
      updatedCount: 2,
      removedCount: 2,
    });
  });

  test('counts the local addition and edit that Merge keeps', () => {
    expect(compareRestoreModes(local, backup).keptLocalRecordCount).toBe(2);
  });

  test('counts the local addition, edit and deletion that Replace discards', () => {
    expect(compareRestoreModes(local, backup).discardedChangeCount).toBe(3);
  });

  test('lists the differing records, latest first, with the side that Merge keeps', () => {
    const {differences} = compareRestoreModes(local, backup);

    expect(differences.map((item) => [item.id, item.local.state, item.backup.state, item.sideKeptByMerge])).toEqual([
      ['deleted-backup', 'present', 'deleted', 'backup'],
      ['deleted-local', 'deleted', 'present', 'local'],
      ['newer-backup', 'present', 'present', 'backup'],
      ['newer-local', 'present', 'present', 'local'],
      ['only-backup', 'absent', 'present', 'backup'],
      ['only-local', 'present', 'absent', 'local'],
    ]);
  });

  test('describes each version with the performer and category of its own side', () => {
    const {differences} = compareRestoreModes(local, backup);

    expect(differences.find(({id}) => id === 'newer-backup')).toMatchObject({
      local: {
        record: {
          date: '2026-01-05',
          count: 1,
          performerName: 'Mika',
          performerColor: '#FF6FA5',
          categoryName: null,
          memo: null,
        },
      },
      backup: {
        record: {
          date: '2026-01-09',
          count: 3,
          performerName: 'ミカ',
          performerColor: '#3FA9F5',
          categoryName: 'Live',
          memo: 'Encore',
        },
      },
    });
  });
});

test.each([
  ['an added performer', {performers: [buildPerformer(), buildPerformer({id: 'rin'})]}],
  ['an edited performer', {performers: [buildPerformer({archived: true, updatedAt: LATER})]}],
  ['a renamed category', {categories: [buildCategory({name: 'Event', updatedAt: LATER})]}],
  ['a deleted category', {categories: [buildCategory({updatedAt: LATER, deletedAt: LATER})]}],
])('counts %s as a change that Replace discards', (_description, localFields) => {
  const backup = {...FIVE_RECORD_ROWS, records: []};

  expect(compareRestoreModes({...backup, ...localFields}, backup).discardedChangeCount).toBe(1);
});

test.each([
  ['only in updatedAt', {records: FIVE_RECORD_ROWS.records.map((record) => ({...record, updatedAt: LATER}))}],
  ['in a tombstone whose row the backup never had', {tombstones: [buildTombstone({id: 'unknown'})]}],
  ['in the name of a category', {categories: [buildCategory({name: 'Event'})]}],
])('lists no record when the sides differ %s', (_description, localFields) => {
  expect(compareRestoreModes({...FIVE_RECORD_ROWS, ...localFields}, FIVE_RECORD_ROWS).differences).toEqual([]);
});

test('does not count a record as updated when its category is deduplicated', () => {
  const backup = buildSnapshot({categories: [buildCategory({id: 'earlier-live'})]});

  expect(compareRestoreModes(FIVE_RECORD_ROWS, backup).merge.records.updatedCount).toBe(0);
});

test('reports that Merge keeps the local version of a record whose category was deleted locally', () => {
  const local = buildSnapshot({
    performers: [buildPerformer()],
    records: [buildRecord({categoryId: null})],
    tombstones: [buildTombstone({entityType: 'category', id: 'live'})],
  });
  const backup = {...FIVE_RECORD_ROWS, records: [buildRecord({categoryId: 'live'})]};

  expect(compareRestoreModes(local, backup).differences).toMatchObject([{sideKeptByMerge: 'local'}]);
});
