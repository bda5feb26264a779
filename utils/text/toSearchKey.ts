import {normalizeName} from './normalizeName';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
// Latin diacritics, whitespace, and apostrophes, which iOS types as U+2019.
const IGNORED_CHARACTERS = /[\u0300-\u036f\s'’]/g;

/** Removes the differences that a search ignores: case, width, kana script and `IGNORED_CHARACTERS`. */
export function toSearchKey(text: string): string {
  return normalizeName(text)
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[ァ-ヶ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET));
}
