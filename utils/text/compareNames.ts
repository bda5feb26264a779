// The Japanese collation sorts Latin before kana and interleaves hiragana with katakana, in either app language.
const collator = new Intl.Collator('ja', {numeric: true});

export function compareNames(left: string, right: string): number {
  return collator.compare(left, right);
}
