import {buildCategory, buildPerformer, buildRecord, buildSnapshot} from '@/test/helpers/fixtures';
import {snapshotSchema} from './snapshot';

const deletedAt = '2026-02-01T00:00:00.000Z';
const SNAPSHOT = buildSnapshot({
  performers: [buildPerformer()],
  categories: [buildCategory()],
  records: [buildRecord()],
});

function getIssues(fields) {
  return snapshotSchema.safeParse({...SNAPSHOT, ...fields}).error?.issues ?? [];
}

test('returns a valid snapshot unchanged', () => {
  expect(snapshotSchema.parse(SNAPSHOT)).toEqual(SNAPSHOT);
});

test('drops unknown fields', () => {
  expect(snapshotSchema.parse({...SNAPSHOT, userId: 'a', records: [buildRecord({photo: 'b'})]})).toEqual(SNAPSHOT);
});

test('accepts a deleted record without its performer', () => {
  expect(getIssues({performers: [], records: [buildRecord({deletedAt})]})).toEqual([]);
});

test.each([
  ['missing', []],
  ['deleted', [buildPerformer({deletedAt})]],
])('refuses a non-deleted record whose performer is %s', (_state, performers) => {
  expect(getIssues({performers})).toMatchObject([{message: expect.stringContaining('performerId')}]);
});

test.each([
  ['two records', {records: [buildRecord(), buildRecord()]}],
  ['a record and a tombstone', {tombstones: [{entityType: 'record', id: 'record-1', deletedAt, replacementId: null}]}],
])('refuses %s with the same id', (_description, fields) => {
  expect(getIssues(fields)).toMatchObject([{message: expect.stringContaining('each id must occur once')}]);
});

test.each([
  [['formatVersion'], {formatVersion: 2}],
  [['tombstones'], {tombstones: undefined}],
  [['records'], {records: {length: 1}}],
  [['performers', 0], {performers: [null]}],
  [['categories', 0, 'name'], {categories: [buildCategory({name: ''})]}],
  [['records', 1, 'count'], {records: [buildRecord(), buildRecord({id: 'record-2', count: 0})]}],
  [['settings', 'weekStart'], {settings: {weekStart: 'tue', lastPerformerId: null}}],
])('reports an invalid value at %j', (path, fields) => {
  expect(getIssues(fields)).toMatchObject([{path}]);
});

test('reports only the first of a million invalid rows', () => {
  expect(getIssues({records: Array(1_000_000).fill(0)})).toHaveLength(1);
});
