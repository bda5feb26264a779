// Control characters (pasted line breaks, NUL) and unpaired surrogates do not survive a round trip through SQLite.
const UNSTORABLE_CHARACTERS = /[\p{Cc}\p{Cs}]+/gu;
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

/** Converts typed text to the single trimmed line that is stored. Text without a visible character becomes empty. */
export function cleanText(text: string): string {
  const line = text.replace(UNSTORABLE_CHARACTERS, ' ').trim();
  return VISIBLE_CHARACTER.test(line) ? line : '';
}

export function cleanOptionalText(text: string | null): string | null {
  return cleanText(text ?? '') || null;
}
