import {buildPerformer} from '@/test/helpers/fixtures';
import {selectChipPerformers} from './performerChips';

test.each([
  ['b', 'abcdef'],
  ['h', 'abcdeh'],
])('shows six chips that include the selected performer %s', (selectedId, expectedIds) => {
  const performers = [...'abcdefgh'].map((id) => buildPerformer({id}));

  const chipIds = selectChipPerformers(performers, selectedId).map((performer) => performer.id);

  expect(chipIds).toEqual([...expectedIds]);
});
