import type {Bucket} from '@/services/StatsService/types';
import {clampNumber} from '@/utils/clampNumber';
import {formatNumber} from '@/utils/formatNumber';

export const PLOT_HEIGHT = 80;
/** The space above the plot for the label of the highest value. */
export const VALUE_LABEL_HEIGHT = 18;
export const MIN_BAR_HEIGHT = 4;

const LABEL_CHARACTER_WIDTH = 6.5;
const LABEL_GLYPH_HEIGHT = 11;
const LABEL_GAP = 3;

export interface ChartScale {
  columnWidth: number;
  /** The photo count that reaches the top of the plot. Always positive. */
  maxCount: number;
}

interface ValueLabel {
  key: string;
  text: string;
  centerX: number;
  /** The distance from the baseline to the value. */
  height: number;
}

export function getMaxCount(buckets: Bucket[]): number {
  return Math.max(1, ...buckets.map((bucket) => bucket.photoCount));
}

function isOverlapping(left: ValueLabel, right: ValueLabel): boolean {
  const minDistance = ((left.text.length + right.text.length) * LABEL_CHARACTER_WIDTH) / 2 + LABEL_GAP;
  return (
    Math.abs(left.centerX - right.centerX) < minDistance && Math.abs(left.height - right.height) < LABEL_GLYPH_HEIGHT
  );
}

function isOverMark(label: ValueLabel, mark: ValueLabel): boolean {
  const halfWidth = (label.text.length * LABEL_CHARACTER_WIDTH) / 2;
  return mark.height > label.height && Math.abs(mark.centerX - label.centerX) <= halfWidth + 1;
}

/** Positions a label on each non-empty bucket, unless it would overlap the mark or the label of a larger count. */
export function layOutValueLabels(buckets: Bucket[], {columnWidth, maxCount}: ChartScale): ValueLabel[] {
  const plotWidth = buckets.length * columnWidth;
  const candidates = buckets.map(({key, photoCount}, index) => {
    const text = formatNumber(photoCount);
    const halfWidth = (text.length * LABEL_CHARACTER_WIDTH) / 2;
    const centerX = clampNumber((index + 0.5) * columnWidth, halfWidth, plotWidth - halfWidth);
    return {key, text, centerX, height: (photoCount / maxCount) * PLOT_HEIGHT};
  });
  const labels: ValueLabel[] = [];
  for (const candidate of candidates.sort((left, right) => right.height - left.height)) {
    const isObstructed = candidates.some((other) => isOverMark(candidate, other));
    if (candidate.height > 0 && !isObstructed && !labels.some((label) => isOverlapping(label, candidate))) {
      labels.push(candidate);
    }
  }
  return labels;
}
