import {arrangePrints, countPrints, selectListedEntries} from './rankingLayout';

function createEntries(ranks: number[]) {
  return ranks.map((rank) => ({rank, name: 'Mika', group: null}));
}

test.each([
  [`${'あ'.repeat(15)}👩‍🎤い`, `${'あ'.repeat(15)}👩‍🎤…`],
  [`${'あ'.repeat(15)}👩‍🎤`, `${'あ'.repeat(15)}👩‍🎤`],
])('truncates %s after 16 graphemes', (name, expectedName) => {
  expect(selectListedEntries([{name, group: null}], 3)[0].name).toBe(expectedName);
});

test.each([
  [[1, 2], 2],
  [[1, 2, 3, 4, 5], 3],
  [[1, 2, 3, 3, 5], 2],
  [[1, 2, 2, 2], 1],
  [[1, 1, 1, 1, 5], 4],
])('draws the ranks %j as %i prints without splitting a tie', (ranks, expectedPrintCount) => {
  expect(countPrints(createEntries(ranks))).toBe(expectedPrintCount);
});

test('centers the only entry of rank 1', () => {
  const [prints] = arrangePrints(createEntries([1, 2, 3]), 400);

  expect(prints.map(({entry}) => entry.rank)).toEqual([2, 1, 3]);
});

test('gives tied ranks the same width', () => {
  const [prints] = arrangePrints(createEntries([1, 1, 3]), 400);

  expect(prints.map(({width}) => width)).toEqual([174, 174, 135]);
});

test('wraps a tie of ten into two rows', () => {
  const rows = arrangePrints(createEntries(Array(10).fill(1)), 470);

  expect(rows.map((prints) => prints.length)).toEqual([5, 5]);
});
