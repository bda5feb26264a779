import {createTestServices} from '@/test/helpers/createTestServices';
import {buildPerformer, buildRecord} from '@/test/helpers/fixtures';

const input = {name: 'Mika', group: null, color: '#FF6FA5', archived: false};

function buildPerformers(names: string[], sortOrderStep = 1024) {
  return names.map((name, index) => buildPerformer({id: name, name, sortOrder: index * sortOrderStep}));
}

function getNames(performers) {
  return performers.map((performer) => performer.name);
}

test('accepts a name of 40 emoji graphemes', async () => {
  const {performerService} = await createTestServices();

  performerService.createPerformer({...input, name: '👩‍🎤'.repeat(40)});

  expect(getNames(performerService.listPerformers())).toEqual(['👩‍🎤'.repeat(40)]);
});

test.each([
  ['spaces', ' \u3000 '],
  ['a zero-width space', '\u200B'],
  ['41 graphemes', 'あ'.repeat(41)],
  ['one grapheme of 10,000 code units', `a${'\u0301'.repeat(10_000)}`],
])('rejects a name of %s', async (_description, name) => {
  const {performerService} = await createTestServices();

  expect(() => performerService.createPerformer({...input, name})).toThrow('name');
});

test.each(['22%', 'i>3', "O'Hara", '{{count}}'])('stores the group %s as typed', async (group) => {
  const {performerService} = await createTestServices();

  performerService.createPerformer({...input, group});

  expect(performerService.listPerformers()).toMatchObject([{group}]);
});

test('does not report a namesake in another group as a duplicate', async () => {
  const {performerService} = await createTestServices({performers: [buildPerformer({group: 'Lumière'})]});

  expect(performerService.findByNameAndGroup({name: 'Mika', group: 'Nocturne'})).toEqual([]);
});

test('sorts names by collation instead of code point', async () => {
  const {performerService} = await createTestServices({
    performers: buildPerformers(['りん', 'アイ', 'Rin', 'aya', 'かな']),
  });

  expect(getNames(performerService.listPerformersWithTotals('name'))).toEqual(['aya', 'Rin', 'アイ', 'かな', 'りん']);
});

test('sorts by the total of the non-deleted records', async () => {
  const {performerService} = await createTestServices({
    performers: buildPerformers(['a', 'b']),
    records: [
      buildRecord({id: '1', performerId: 'a', count: 9, deletedAt: '2026-02-01T00:00:00.000Z'}),
      buildRecord({id: '2', performerId: 'b', count: 2}),
      buildRecord({id: '3', performerId: 'b', count: 3}),
    ],
  });

  expect(performerService.listPerformersWithTotals('count')).toMatchObject([
    {name: 'b', photoCount: 5},
    {name: 'a', photoCount: 0},
  ]);
});

test('orders by the creation time of the latest record, then manually', async () => {
  const {performerService} = await createTestServices({
    performers: buildPerformers(['a', 'b', 'c', 'd']),
    records: [
      buildRecord({id: '1', performerId: 'b', date: '2026-05-01', createdAt: '2026-05-01T00:00:00.000Z'}),
      buildRecord({id: '2', performerId: 'd', date: '2020-01-01', createdAt: '2026-06-01T00:00:00.000Z'}),
    ],
  });

  expect(getNames(performerService.listPerformersByRecentUse())).toEqual(['d', 'b', 'a', 'c']);
});

test('defaults to the least used color', async () => {
  const performers = [buildPerformer({id: 'a', color: '#F0443E'}), buildPerformer({id: 'b', color: '#FFB8D2'})];
  const {performerService} = await createTestServices({performers});

  expect(performerService.getDefaultInput().color).toBe('#FF6FA5');
});

test('refuses to delete a performer with records', async () => {
  const {performerService} = await createTestServices({performers: [buildPerformer()], records: [buildRecord()]});

  expect(() => performerService.deletePerformer('mika')).toThrow('it has non-deleted records');
});

describe.each([1024, 1, 0])('movePerformer with sortOrder values %i apart', (sortOrderStep) => {
  const performers = buildPerformers(['a', 'b', 'c'], sortOrderStep);

  test.each([
    ['c', 0, ['c', 'a', 'b']],
    ['c', 1, ['a', 'c', 'b']],
    ['a', 2, ['b', 'c', 'a']],
  ])('moves %s to index %i', async (performerId, targetIndex, expectedNames) => {
    const {performerService} = await createTestServices({performers});

    performerService.movePerformer(performerId, targetIndex);

    expect(getNames(performerService.listPerformers())).toEqual(expectedNames);
  });

  test('changes nothing when targetIndex is the current index', async () => {
    const {performerService} = await createTestServices({performers});

    performerService.movePerformer('a', 0);

    expect(performerService.listPerformers()).toEqual(performers);
  });

  test('changes updatedAt of the moved row only', async () => {
    const {performerService} = await createTestServices({performers});

    performerService.movePerformer('c', 1);

    const updatedPerformers = performerService.listPerformers().filter((row) => row.updatedAt !== row.createdAt);
    expect(getNames(updatedPerformers)).toEqual(['c']);
  });
});
