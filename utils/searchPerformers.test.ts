import {buildPerformer} from '@/test/helpers/fixtures';
import {searchPerformers} from './searchPerformers';

const performers = [
  ['ミカ', '22%'],
  ['Mika', 'i>3'],
  ['Rin', "O'Hara"],
  ['Noa', '{{count}}'],
  ['七瀬 しずく', 'Lumière'],
].map(([name, group]) => buildPerformer({name, group}));

test.each([
  ['みか', ['ミカ']],
  ['ﾐｶ', ['ミカ']],
  ['ミカ', ['ミカ']],
  ['MIKA', ['Mika']],
  ['%', ['ミカ']],
  ['i>3', ['Mika']],
  ["o'h", ['Rin']],
  ['O’Hara', ['Rin']],
  ['{{count}}', ['Noa']],
  ['七瀬ｼｽﾞｸ', ['七瀬 しずく']],
  ['lumiere\u3000七瀬', ['七瀬 しずく']],
  ['.*', []],
])('searching for %s finds %j', (query, expectedNames) => {
  expect(searchPerformers(performers, query).map((performer) => performer.name)).toEqual(expectedNames);
});
