import {emailSchema, signInCodeSchema} from './api';

describe('emailSchema', () => {
  test.each([
    ['surrounding whitespace', ' fan@example.com\n'],
    ['ideographic spaces', '\u3000fan@example.com\u3000'],
    ['upper case', 'Fan@Example.COM'],
    ['full-width characters', 'ｆａｎ＠ｅｘａｍｐｌｅ．ｃｏｍ'],
    ['zero-width and directional characters', '\u202Afan@example.com\u200B\u202C'],
  ])('normalizes %s', (_description, input) => {
    expect(emailSchema.parse(input)).toBe('fan@example.com');
  });

  test.each(["o'hara+live@mail.example.co.jp", 'mika..fan.@example.ne.jp', 'fan@xn--r8jz45g.xn--q9jyb4c'])(
    'accepts %s unchanged',
    (email) => {
      expect(emailSchema.parse(email)).toBe(email);
    },
  );

  test.each([
    '',
    'fan',
    'fan@example',
    'fan@example..com',
    'fan@example,com',
    'fan @example.com',
    'みか@example.com',
    'fan@example.com,other@example.com',
    'Fan <fan@example.com>',
    'fan@example.com\r\nBcc: other@example.com',
  ])('refuses %j', (input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  });

  test.each([
    [254, true],
    [255, false],
  ])('validates an address of %i characters as %s', (length, expected) => {
    expect(emailSchema.safeParse('@example.com'.padStart(length, 'a')).success).toBe(expected);
  });
});

describe('signInCodeSchema', () => {
  test.each([
    '012345',
    ' 012345\n',
    '012 345',
    '012-345',
    '012–345',
    '０１２ー３４５',
    '０１２−３４５',
    '\u200B012345',
  ])('parses %j as 012345', (input) => {
    expect(signInCodeSchema.parse(input)).toBe('012345');
  });

  test.each(['', '12345', '1234567', '12345a', '123.456', 123456])('refuses %j', (input) => {
    expect(signInCodeSchema.safeParse(input).success).toBe(false);
  });
});
