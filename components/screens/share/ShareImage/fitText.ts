import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {sumBy} from '@/utils/sumBy';

// Approximate advance widths in em of Figtree ExtraBold and the system's emoji font. The first match applies.
const GRAPHEME_WIDTHS: [RegExp, number][] = [
  [/^[\s.,:;!'|·Iijl]$/, 0.3],
  [/^[MWmw@%]$/, 1.04],
  [/^[A-Z&#]$/, 0.78],
  [/^\d$/, 0.66],
  [/^[\u0020-\u024F]$/, 0.6],
  [/[\u2600-\u27BF\uD800-\uDBFF]/, 1.4],
];
const FULL_WIDTH = 1.02;
// A line break leaves part of a line empty.
const TWO_LINE_CAPACITY = 1.8;

/** Estimates the width at a font size of 1. A measurement would arrive a frame after the capture could start. */
export function estimateTextWidth(text: string): number {
  return sumBy(
    [...splitGraphemes(text)],
    (grapheme) => GRAPHEME_WIDTHS.find(([pattern]) => pattern.test(grapheme))?.[1] ?? FULL_WIDTH,
  );
}

/** Returns the largest font size, up to `maxSize`, at which `text` fits one line of `width`. */
export function fitOneLine(text: string, width: number, maxSize: number): number {
  return Math.min(maxSize, width / estimateTextWidth(text));
}

/** Like `fitOneLine`, but wraps to two lines of at most `maxWrappedSize` when that gives a larger font. */
export function fitTwoLines(text: string, width: number, maxSize: number, maxWrappedSize: number): number {
  return Math.max(fitOneLine(text, width, maxSize), fitOneLine(text, width * TWO_LINE_CAPACITY, maxWrappedSize));
}
