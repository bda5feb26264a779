import {recordFormSchema} from './recordFormSchema';

test.each(['12', '１２', ' 12 ', '\u300012', '012'])('parses the count "%s" as 12', (count) => {
  expect(recordFormSchema.parse({count, memo: ''}).count).toBe(12);
});

test.each(['0', '1000', '1.5', '-1', '1e2', '3a', '', '1 2', '1²', '0x10'])('rejects the count "%s"', (count) => {
  expect(recordFormSchema.safeParse({count, memo: ''}).error.issues[0].path).toEqual(['count']);
});
