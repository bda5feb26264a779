import {normalizeName} from './normalizeName';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const LATIN_DIACRITICS_AND_WHITESPACE = /[\u0300-\u036f\s]/g;

/** Removes the differences that a search ignores: case, width, kana script, Latin diacritics and whitespace. */
export function toSearchKey(text: string): string {
  return normalizeName(text)
    .normalize('NFD')
    .replace(LATIN_DIACRITICS_AND_WHITESPACE, '')
    .replace(/[ァ-ヶ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET));
}
