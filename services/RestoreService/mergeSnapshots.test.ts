import type {Tombstone} from '@/contract/models';
import type {Snapshot} from '@/contract/snapshot';
import {buildCategory, buildPerformer, buildRecord, buildSnapshot} from '@/test/helpers/fixtures';
import {buildTombstone, EARLIER, FIVE_RECORD_ROWS, LATER} from '@/test/model/mergeFixtures';
import {adoptSnapshot, mergeSnapshots} from './mergeSnapshots';

function buildSide(fields: Partial<Snapshot> = {}) {
  return buildSnapshot({performers: [buildPerformer()], ...fields});
}

function buildPerformerTombstone(fields: Partial<Tombstone> = {}) {
  return buildTombstone({entityType: 'performer', id: 'mika', ...fields});
}

function buildCategoryTombstone(fields: Partial<Tombstone> = {}) {
  return buildTombstone({entityType: 'category', id: 'live', ...fields});
}

describe.each([
  ['local', (first: Snapshot, second: Snapshot) => mergeSnapshots(first, second)],
  ['the backup', (first: Snapshot, second: Snapshot) => mergeSnapshots(second, first)],
])('when the first side is %s', (_side, mergeSides) => {
  test('keeps the rows that only one side has', () => {
    const merged = mergeSides(buildSnapshot(FIVE_RECORD_ROWS), buildSnapshot());

    expect(merged).toEqual(FIVE_RECORD_ROWS);
  });

  test.each([
    ['records', buildRecord(), buildRecord({count: 7, updatedAt: LATER})],
    ['performers', buildPerformer(), buildPerformer({archived: true, updatedAt: LATER})],
    ['categories', buildCategory(), buildCategory({name: 'Event', updatedAt: LATER})],
  ] as const)('keeps the later version of a row in %s', (tableName, earlierRow, laterRow) => {
    const merged = mergeSides(buildSide({[tableName]: [earlierRow]}), buildSide({[tableName]: [laterRow]}));

    expect(merged[tableName]).toEqual([laterRow]);
  });

  test.each([
    ['tombstone', {tombstones: [buildTombstone()]}],
    ['soft-deleted row', {records: [buildRecord({updatedAt: EARLIER, deletedAt: EARLIER})]}],
  ])('replaces a record with a tombstone when the other side has a later %s', (_kind, deletion) => {
    const merged = mergeSides(buildSide({records: [buildRecord()]}), buildSide(deletion));

    expect(merged).toMatchObject({records: [], tombstones: [buildTombstone()]});
  });

  test('keeps an edit that is later than the deletion', () => {
    const record = buildRecord({updatedAt: LATER});

    const merged = mergeSides(buildSide({records: [record]}), buildSide({tombstones: [buildTombstone()]}));

    expect(merged).toMatchObject({records: [record], tombstones: []});
  });

  test('keeps a tombstone whose row the other side never had', () => {
    const merged = mergeSides(buildSide({tombstones: [buildTombstone()]}), buildSide());

    expect(merged.tombstones).toEqual([buildTombstone()]);
  });

  test('restores a deleted performer that has a record, 1 ms after the deletion', () => {
    const merged = mergeSides(
      buildSide({records: [buildRecord()]}),
      buildSnapshot({tombstones: [buildPerformerTombstone()]}),
    );

    expect(merged).toMatchObject({
      performers: [buildPerformer({updatedAt: '2026-02-01T00:00:00.001Z'})],
      tombstones: [],
    });
  });

  test('does not restore a performer whose records are deleted', () => {
    const deletingSide = buildSnapshot({tombstones: [buildPerformerTombstone(), buildTombstone()]});

    const merged = mergeSides(buildSide({records: [buildRecord()]}), deletingSide);

    expect(merged.performers).toEqual([]);
  });

  test('moves a record to the end of the replacementId chain and keeps its updatedAt', () => {
    const combiningSide = buildSnapshot({
      performers: [buildPerformer({id: 'mika-3'})],
      tombstones: [
        buildPerformerTombstone({replacementId: 'mika-2'}),
        buildPerformerTombstone({id: 'mika-2', replacementId: 'mika-3'}),
      ],
    });

    const merged = mergeSides(buildSide({records: [buildRecord()]}), combiningSide);

    expect(merged.records).toEqual([buildRecord({performerId: 'mika-3'})]);
  });

  test.each([
    ['ends at a deleted row', null],
    ['is cyclic', 'mika'],
  ])('restores the performer when the replacementId chain %s', (_description, replacementId) => {
    const tombstones = [
      buildPerformerTombstone({replacementId: 'mika-2'}),
      buildPerformerTombstone({id: 'mika-2', replacementId}),
    ];

    const merged = mergeSides(buildSide({records: [buildRecord()]}), buildSnapshot({tombstones}));

    expect(merged).toMatchObject({performers: [{id: 'mika'}], records: [buildRecord()]});
  });

  test('clears the categoryId of a deleted category and keeps the updatedAt of the record', () => {
    const loggingSide = buildSide({categories: [buildCategory()], records: [buildRecord({categoryId: 'live'})]});

    const merged = mergeSides(loggingSide, buildSide({tombstones: [buildCategoryTombstone()]}));

    expect(merged.records).toEqual([buildRecord({categoryId: null})]);
  });

  test.each(['Live', 'live', 'ＬＩＶＥ', ' Live '])(
    'replaces a later category named "%s" with the earlier Live',
    (name) => {
      const duplicate = buildCategory({id: 'duplicate', name, createdAt: LATER, updatedAt: LATER});

      const merged = mergeSides(buildSide({categories: [duplicate]}), buildSide({categories: [buildCategory()]}));

      expect(merged).toMatchObject({
        categories: [buildCategory()],
        tombstones: [
          {entityType: 'category', id: 'duplicate', deletedAt: '2026-03-01T00:00:00.001Z', replacementId: 'live'},
        ],
      });
    },
  );

  test('keeps the smaller id of two duplicate categories with equal createdAt', () => {
    const merged = mergeSides(
      buildSide({categories: [buildCategory({id: 'b'})]}),
      buildSide({categories: [buildCategory({id: 'a'})]}),
    );

    expect(merged.categories).toEqual([buildCategory({id: 'a'})]);
  });

  test('moves the records of a duplicate category and keeps their updatedAt', () => {
    const duplicateSide = buildSide({
      categories: [buildCategory({id: 'duplicate', createdAt: LATER})],
      records: [buildRecord({categoryId: 'duplicate'})],
    });

    const merged = mergeSides(duplicateSide, buildSide({categories: [buildCategory()]}));

    expect(merged.records).toEqual([buildRecord({categoryId: 'live'})]);
  });

  test('keeps both of two performers with the same name', () => {
    const merged = mergeSides(buildSide(), buildSide({performers: [buildPerformer({id: 'mika-2'})]}));

    expect(merged.performers).toHaveLength(2);
  });

  test('does not mutate its arguments', () => {
    const first = buildSnapshot(FIVE_RECORD_ROWS);
    const second = buildSnapshot({tombstones: [buildPerformerTombstone(), buildCategoryTombstone()]});
    const expectedJson = JSON.stringify([first, second]);

    mergeSides(first, second);

    expect(JSON.stringify([first, second])).toBe(expectedJson);
  });
});

test.each([
  ['edit', {records: [buildRecord({count: 2, updatedAt: EARLIER})]}],
  ['deletion', {tombstones: [buildTombstone({deletedAt: EARLIER})]}],
])('keeps the version of the backup on a tie with a local %s', (_kind, localFields) => {
  const backupRecord = buildRecord({count: 3, updatedAt: EARLIER});

  const merged = mergeSnapshots(buildSide(localFields), buildSide({records: [backupRecord]}));

  expect(merged).toMatchObject({records: [backupRecord], tombstones: []});
});

describe('adoptSnapshot', () => {
  test('stores a soft-deleted record with a missing performer as a tombstone', () => {
    const rows = adoptSnapshot(buildSnapshot({records: [buildRecord({updatedAt: EARLIER, deletedAt: EARLIER})]}));

    expect(rows).toMatchObject({records: [], tombstones: [buildTombstone()]});
  });

  test('clears a dangling categoryId', () => {
    const rows = adoptSnapshot(buildSide({records: [buildRecord({categoryId: 'unknown'})]}));

    expect(rows.records).toEqual([buildRecord({categoryId: null})]);
  });
});
