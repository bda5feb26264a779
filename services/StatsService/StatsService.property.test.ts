import * as fc from 'fast-check';
import {createTestServices} from '@/test/helpers/createTestServices';
import {buildCategory, buildPerformer, buildRecord} from '@/test/helpers/fixtures';
import {computePerformerStats, computePeriodStats} from '@/test/helpers/naiveStats';

const PARAMETERS = {seed: 20270108, numRuns: 300};

const performers = ['Aya', 'Emi', 'Mika', 'Rin'].map((name, index) =>
  buildPerformer({id: `performer-${4 - index}`, name, archived: index === 0}),
);
const categories = [buildCategory(), buildCategory({id: 'event', name: 'Event'})];

// Few distinct values, at month, year and leap-day boundaries, make ties and shared dates frequent.
const dateArbitrary = fc.constantFrom(
  '2022-06-15',
  '2023-12-31',
  '2024-01-01',
  '2024-01-31',
  '2024-02-01',
  '2024-02-28',
  '2024-02-29',
  '2024-03-01',
  '2024-12-31',
  '2025-01-01',
);
const performerIdArbitrary = fc.constantFrom(...performers.map((performer) => performer.id));
const recordsArbitrary = fc
  .array(
    fc.record({
      date: dateArbitrary,
      performerId: performerIdArbitrary,
      count: fc.oneof(
        {arbitrary: fc.integer({min: 1, max: 2}), weight: 5},
        {arbitrary: fc.integer({min: 1, max: 999}), weight: 1},
      ),
      categoryId: fc.constantFrom(null, 'live', 'event'),
      deletedAt: fc.constantFrom(null, null, null, '2026-01-01T00:00:00.000Z'),
    }),
    {maxLength: 80, size: 'max'},
  )
  .map((records) => records.map((fields, index) => buildRecord({...fields, id: `record-${index}`})));
const filterArbitrary = fc.constantFrom({type: 'all'}, {type: 'uncategorized'}, {type: 'category', categoryId: 'live'});
const periodAndUnitArbitrary = fc.oneof(
  dateArbitrary.map((date) => [{type: 'day', date}, 'day']),
  dateArbitrary.map((date) => [{type: 'month', month: date.slice(0, 7)}, 'day']),
  dateArbitrary.map((date) => [{type: 'year', year: Number(date.slice(0, 4))}, 'month']),
  fc.constantFrom('month', 'year').map((unit) => [{type: 'allTime'}, unit]),
);

test('getPeriodStats equals a naive calculation', async () => {
  const property = fc.asyncProperty(
    recordsArbitrary,
    periodAndUnitArbitrary,
    filterArbitrary,
    async (records, [period, unit], filter) => {
      const {statsService} = await createTestServices({performers, categories, records});

      expect(statsService.getPeriodStats(period, filter, unit)).toEqual(
        computePeriodStats({performers, records}, period, filter, unit),
      );
    },
  );

  await fc.assert(property, PARAMETERS);
});

test('getTotals equals a naive calculation', async () => {
  const property = fc.asyncProperty(
    recordsArbitrary,
    periodAndUnitArbitrary,
    filterArbitrary,
    async (records, [period], filter) => {
      const {statsService} = await createTestServices({performers, categories, records});
      const {photoCount, eventDayCount} = computePeriodStats({performers, records}, period, filter, 'year');

      expect(statsService.getTotals(period, filter)).toEqual({photoCount, eventDayCount});
    },
  );

  await fc.assert(property, PARAMETERS);
});

test('getPerformerStats equals a naive calculation', async () => {
  const property = fc.asyncProperty(
    recordsArbitrary,
    performerIdArbitrary,
    filterArbitrary,
    dateArbitrary,
    async (records, performerId, filter, today) => {
      const {statsService} = await createTestServices({performers, categories, records});

      expect(statsService.getPerformerStats(performerId, filter, today)).toEqual(
        computePerformerStats(records, performerId, filter, today),
      );
    },
  );

  await fc.assert(property, PARAMETERS);
});
