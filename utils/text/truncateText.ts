import {splitGraphemes} from 'unicode-segmenter/grapheme';

export function truncateText(text: string, maxGraphemeCount: number): string {
  const graphemes = [...splitGraphemes(text)];
  return graphemes.length > maxGraphemeCount ? `${graphemes.slice(0, maxGraphemeCount).join('')}…` : text;
}
