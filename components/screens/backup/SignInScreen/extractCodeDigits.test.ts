import {extractCodeDigits} from './extractCodeDigits';

test.each(['012345', '012 345', '012-345', '０１２３４５', 'Valid for 10 minutes: 012345'])(
  'extracts the code from "%s"',
  (text) => {
    expect(extractCodeDigits(text)).toBe('012345');
  },
);
