import {createTestDatabase} from '@/test/helpers/createTestDatabase';
import {buildPerformer, buildRecord} from '@/test/helpers/fixtures';
import {migrateDatabase} from './migrateDatabase';
import {performers} from './schema/performers';
import {records} from './schema/records';

test('keeps the rows when the migrations run again', async () => {
  const database = await createTestDatabase();
  database.insert(performers).values(buildPerformer()).run();

  await migrateDatabase(database);

  expect(database.select().from(performers).all()).toEqual([buildPerformer()]);
});

test.each([
  [{count: 0}, 'records_count_in_range'],
  [{count: 1000}, 'records_count_in_range'],
  [{count: 1.5}, 'records_count_is_integer'],
  [{date: '2026-02-30'}, 'records_date_is_calendar_date'],
  [{date: '2026-2-3'}, 'records_date_is_calendar_date'],
  [{performerId: 'unknown'}, 'FOREIGN KEY'],
  [{categoryId: 'unknown'}, 'FOREIGN KEY'],
])('rejects a record with %j', async (fields, constraintName) => {
  const database = await createTestDatabase();
  database.insert(performers).values(buildPerformer()).run();

  expect(() => database.insert(records).values(buildRecord(fields)).run()).toThrow(constraintName);
});

test.each([
  [{name: ''}, 'performers_name_not_empty'],
  [{color: 'pink'}, 'performers_color_is_hex'],
])('rejects a performer with %j', async (fields, constraintName) => {
  const database = await createTestDatabase();

  expect(() => database.insert(performers).values(buildPerformer(fields)).run()).toThrow(constraintName);
});
