import {buildPerformer} from '@/test/helpers/fixtures';
import {findDuplicateAmong, pairDuplicates} from './duplicates';

test.each([
  [{name: 'Mika'}, {name: 'ＭＩＫＡ'}],
  [{name: 'ミカ'}, {name: 'ﾐｶ'}],
  [{group: 'Lumière'}, {group: 'LUMIÈRE'}],
  [{group: 'Lumière'}, {group: null}],
  [{group: null}, {group: 'Lumière'}],
])('treats %j and %j as duplicates', (fields, candidateFields) => {
  const candidate = buildPerformer({id: 'candidate', ...candidateFields});

  expect(findDuplicateAmong(buildPerformer(fields), [candidate])).toBe(candidate);
});

test.each([
  [{name: 'Mika'}, {name: 'Rin'}],
  [{group: 'Lumière'}, {group: 'Nocturne'}],
])('treats %j and %j as different performers', (fields, candidateFields) => {
  const candidate = buildPerformer({id: 'candidate', ...candidateFields});

  expect(findDuplicateAmong(buildPerformer(fields), [candidate])).toBeNull();
});

test('prefers an equal group to an empty one', () => {
  const candidates = [buildPerformer({id: 'empty-group'}), buildPerformer({id: 'equal-group', group: 'Lumière'})];

  expect(findDuplicateAmong(buildPerformer({group: 'Lumière'}), candidates)).toMatchObject({id: 'equal-group'});
});

test('puts each performer in at most one pair', () => {
  const pairs = pairDuplicates([buildPerformer({id: 'local-1'}), buildPerformer({id: 'local-2'})], [buildPerformer()]);

  expect(pairs).toMatchObject([{localPerformer: {id: 'local-1'}, backupPerformer: {id: 'mika'}}]);
});

test('pairs equal groups before an empty group', () => {
  const localPerformers = [buildPerformer({id: 'no-group'}), buildPerformer({id: 'local', group: 'Lumière'})];

  const pairs = pairDuplicates(localPerformers, [buildPerformer({id: 'backup', group: 'Lumière'})]);

  expect(pairs).toMatchObject([{localPerformer: {id: 'local'}, backupPerformer: {id: 'backup'}}]);
});
