import {sumBy} from '@/utils/sumBy';
import {compareNames} from '@/utils/text/compareNames';
import type {PerformerTotal, RankingEntry} from './types';

/** Multiplies before dividing, which keeps a half exact: 23 of 80 is 287.5 per mille and rounds to 28.8. */
export function getSharePercent(photoCount: number, totalPhotoCount: number): number {
  return Math.round((photoCount * 1000) / totalPhotoCount) / 10;
}

function compareTotals(left: PerformerTotal, right: PerformerTotal): number {
  if (left.photoCount !== right.photoCount) {
    return right.photoCount - left.photoCount;
  }
  if (left.lastDate !== right.lastDate) {
    return left.lastDate > right.lastDate ? -1 : 1;
  }
  return compareNames(left.name, right.name);
}

/** Orders by count, then by the more recent record date, then by name. Equal counts share a rank. */
export function rankPerformers(totals: PerformerTotal[]): RankingEntry[] {
  const totalPhotoCount = sumBy(totals, (total) => total.photoCount);
  const ranking: RankingEntry[] = [];
  for (const total of [...totals].sort(compareTotals)) {
    const previous = ranking.at(-1);
    const rank = previous?.photoCount === total.photoCount ? previous.rank : ranking.length + 1;
    ranking.push({...total, rank, sharePercent: getSharePercent(total.photoCount, totalPhotoCount)});
  }
  return ranking;
}
