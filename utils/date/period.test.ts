import {convertPeriod, getPeriodRange, shiftPeriod} from './period';

test.each([
  ['2028-02', '2028-02-29'],
  ['2027-02', '2027-02-28'],
  ['2026-12', '2026-12-31'],
])('ends the month %s on %s', (month, expectedEnd) => {
  expect(getPeriodRange({type: 'month', month}).end).toBe(expectedEnd);
});

test('steps from January back to December of the previous year', () => {
  expect(shiftPeriod({type: 'month', month: '2027-01'}, -1)).toEqual({type: 'month', month: '2026-12'});
});

test.each([
  [
    {type: 'month', month: '2025-03'},
    {type: 'year', year: 2025},
  ],
  [
    {type: 'year', year: 2025},
    {type: 'month', month: '2025-12'},
  ],
  [
    {type: 'year', year: 2027},
    {type: 'month', month: '2027-04'},
  ],
  [{type: 'allTime'}, {type: 'month', month: '2027-04'}],
])('converts %j to %j in April 2027', (period, expectedPeriod) => {
  expect(convertPeriod(period, expectedPeriod.type, '2027-04-10')).toEqual(expectedPeriod);
});
