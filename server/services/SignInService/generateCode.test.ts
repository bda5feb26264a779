import crypto from 'node:crypto';
import {generateCode} from './generateCode';

afterEach(() => jest.restoreAllMocks());

test('keeps leading zeros', () => {
  jest.spyOn(crypto, 'randomInt').mockReturnValue(42);

  expect(generateCode()).toBe('000042');
});

test('draws from the whole six-digit range', () => {
  jest.spyOn(crypto, 'randomInt').mockImplementation((exclusiveMax) => exclusiveMax - 1);

  expect(generateCode()).toBe('999999');
});
