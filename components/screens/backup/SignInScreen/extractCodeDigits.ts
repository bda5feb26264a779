import {SIGN_IN_CODE_LENGTH} from '@/contract/limits';

/** Returns the digits of a typed or pasted code. In a pasted sentence, the number of the code's length is the code. */
export function extractCodeDigits(text: string): string {
  const numbers = text.normalize('NFKC').split(/\D+/);
  return (
    numbers.find((number) => number.length === SIGN_IN_CODE_LENGTH) ?? numbers.join('').slice(0, SIGN_IN_CODE_LENGTH)
  );
}
