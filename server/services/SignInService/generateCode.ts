import {randomInt} from 'node:crypto';
import {SIGN_IN_CODE_LENGTH} from '@/contract/limits';

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}
