import {generateSnapshot} from '@/dev/sampleData/generateSnapshot';
import {createTestServices} from '@/test/helpers/createTestServices';
import {buildPerformer, buildRecord} from '@/test/helpers/fixtures';
import {ALL_CATEGORIES} from '@/types/models/CategoryFilter';

test('includes the empty months of an 11-year history', async () => {
  const records = [buildRecord({id: 'first', date: '2016-01-31'}), buildRecord({id: 'last', date: '2026-12-01'})];
  const {statsService} = await createTestServices({performers: [buildPerformer()], records});

  const {buckets} = statsService.getPeriodStats({type: 'allTime'}, ALL_CATEGORIES, 'month');

  expect(buckets.map((bucket) => bucket.photoCount)).toEqual([1, ...Array(130).fill(0), 1]);
});

test('ranks all 71 performers of 10,000 records', async () => {
  const {statsService} = await createTestServices(generateSnapshot({recordCount: 10_000, dayCount: 4000, seed: 1}));

  const {ranking} = statsService.getPeriodStats({type: 'allTime'}, ALL_CATEGORIES, 'month');

  expect(ranking).toHaveLength(71);
});

test('charts twelve months for a performer with one record', async () => {
  const {statsService} = await createTestServices({
    performers: [buildPerformer()],
    records: [buildRecord({date: '2026-11-03'})],
  });

  const {monthBuckets} = statsService.getPerformerStats('mika', ALL_CATEGORIES, '2026-12-27');

  expect(monthBuckets.map((bucket) => bucket.photoCount)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 0]);
});
