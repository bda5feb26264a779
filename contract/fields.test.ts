import {
  categoryNameSchema,
  groupSchema,
  localDateSchema,
  memoSchema,
  performerNameSchema,
  photoCountSchema,
  timestampSchema,
} from './fields';

describe.each([
  ['performerNameSchema', performerNameSchema, 40],
  ['groupSchema', groupSchema, 40],
  ['categoryNameSchema', categoryNameSchema, 20],
  ['memoSchema', memoSchema, 200],
])('%s', (_name, schema, maxGraphemeCount) => {
  test.each(['a', '👩‍🎤', 'か\u3099'])(`accepts ${maxGraphemeCount} × %s`, (grapheme) => {
    expect(schema.safeParse(grapheme.repeat(maxGraphemeCount)).success).toBe(true);
  });

  test.each(['a', '👩‍🎤'])(`refuses ${maxGraphemeCount + 1} × %s`, (grapheme) => {
    expect(schema.safeParse(grapheme.repeat(maxGraphemeCount + 1)).success).toBe(false);
  });

  test('refuses one grapheme with 10,000 combining marks', () => {
    expect(schema.safeParse(`a${'\u0301'.repeat(10_000)}`).success).toBe(false);
  });
});

test.each([
  [1, true],
  [999, true],
  [0, false],
  [1000, false],
  [1.5, false],
  ['1', false],
])('photoCountSchema validates %j as %s', (input, expected) => {
  expect(photoCountSchema.safeParse(input).success).toBe(expected);
});

test.each([
  ['2028-02-29', true],
  ['2999-12-31', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['2027-1-1', false],
])('localDateSchema validates %s as %s', (input, expected) => {
  expect(localDateSchema.safeParse(input).success).toBe(expected);
});

test.each([
  ['2027-01-01T00:00:00.000Z', true],
  ['2027-01-01T00:00:00Z', false],
  ['2027-01-01T09:00:00.000+09:00', false],
])('timestampSchema validates %s as %s', (input, expected) => {
  expect(timestampSchema.safeParse(input).success).toBe(expected);
});
