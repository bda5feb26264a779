import {createTestServices} from '@/test/helpers/createTestServices';
import {buildCategory, buildPerformer, buildRecord} from '@/test/helpers/fixtures';
import {ALL_CATEGORIES} from '@/types/models/CategoryFilter';

const DELETED_AT = '2026-02-01T00:00:00.000Z';
const input = {date: '2026-01-01', performerId: 'mika', count: 1, categoryId: null, memo: null};

async function createServices(records = [], now = new Date(2026, 11, 27, 23, 59)) {
  const services = await createTestServices({
    performers: [buildPerformer(), buildPerformer({id: 'deleted-performer', deletedAt: DELETED_AT})],
    categories: [buildCategory({id: 'deleted-category', deletedAt: DELETED_AT})],
    records,
  });
  jest.useFakeTimers({now});
  return services;
}

afterEach(() => jest.useRealTimers());

test('accepts a record dated today', async () => {
  const {recordService} = await createServices();

  recordService.createRecord({...input, date: '2026-12-27'});

  expect(recordService.listDatesWithRecords('2026-12')).toEqual(['2026-12-27']);
});

test.each([
  [{date: '2026-12-28'}, 'date must not be after today'],
  [{date: '2026-02-30'}, 'date'],
  [{count: 0}, 'count'],
  [{count: 1000}, 'count'],
  [{memo: 'a'.repeat(201)}, 'at most 200 graphemes'],
  [{performerId: 'deleted-performer'}, 'performerId deleted-performer'],
  [{categoryId: 'deleted-category'}, 'categoryId deleted-category'],
])('rejects %j', async (fields, expectedMessage) => {
  const {recordService} = await createServices();

  expect(() => recordService.createRecord({...input, ...fields})).toThrow(expectedMessage);
});

test.each([
  [' \u3000', null],
  ['first\r\nsecond\u0000', 'first second'],
  ["'); DROP TABLE records; --", "'); DROP TABLE records; --"],
])('stores the memo %j as %j', async (memo, expectedMemo) => {
  const {recordService} = await createServices();

  const {id} = recordService.createRecord({...input, memo});

  expect(recordService.getRecord(id).memo).toBe(expectedMemo);
});

test('lists a month by date and then by creation, newest first', async () => {
  const {recordService} = await createServices([
    buildRecord({id: 'first-day', date: '2026-02-01'}),
    buildRecord({id: 'created-later', date: '2026-02-28', createdAt: '2026-03-01T00:00:00.000Z'}),
    buildRecord({id: 'created-earlier', date: '2026-02-28'}),
    buildRecord({id: 'next-month', date: '2026-03-01'}),
    buildRecord({id: 'deleted', date: '2026-02-10', deletedAt: DELETED_AT}),
  ]);

  const records = recordService.listMonthRecords('2026-02');

  expect(records.map((record) => record.id)).toEqual(['created-later', 'created-earlier', 'first-day']);
});

test("limits a performer's records to the newest ones", async () => {
  const {recordService} = await createServices(
    ['01', '03', '02'].map((day) => buildRecord({id: day, date: `2026-01-${day}`})),
  );

  const records = recordService.listPerformerRecords('mika', ALL_CATEGORIES, 2);

  expect(records.map((record) => record.id)).toEqual(['03', '02']);
});

test('advances updatedAt on an edit when the clock is behind', async () => {
  const {recordService} = await createServices([buildRecord({updatedAt: '2030-01-01T00:00:00.000Z'})]);

  recordService.updateRecord('record-1', {...input, count: 2});

  expect(recordService.getRecord('record-1').updatedAt).toBe('2030-01-01T00:00:00.001Z');
});

test('keeps updatedAt when an edit changes no field', async () => {
  const {recordService} = await createServices([buildRecord()]);

  recordService.updateRecord('record-1', input);

  expect(recordService.getRecord('record-1').updatedAt).toBe('2026-01-01T00:00:00.000Z');
});

test('accepts an edit that keeps a stored date after today', async () => {
  const {recordService} = await createServices([buildRecord({date: '2026-12-28'})]);

  recordService.updateRecord('record-1', {...input, date: '2026-12-28', count: 2});

  expect(recordService.getRecord('record-1').count).toBe(2);
});

test('soft-deletes with deletedAt equal to the new updatedAt', async () => {
  const {recordService, readRows} = await createServices([buildRecord()], new Date('2026-06-01T00:00:00.000Z'));

  recordService.deleteRecord('record-1');

  expect(readRows().records).toMatchObject([
    {updatedAt: '2026-06-01T00:00:00.000Z', deletedAt: '2026-06-01T00:00:00.000Z'},
  ]);
});
