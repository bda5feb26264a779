import type {RankingEntry} from '@/services/StatsService/types';
import {sumBy} from '@/utils/sumBy';

const MAX_SLICE_COUNT = 6;

type DonutSlice = Pick<RankingEntry, 'name' | 'color' | 'photoCount'>;

/** Returns one slice for each performer or, beyond six performers, the top five and `others` for the rest. */
export function createDonutSlices(ranking: DonutSlice[], others: Omit<DonutSlice, 'photoCount'>): DonutSlice[] {
  if (ranking.length <= MAX_SLICE_COUNT) {
    return ranking;
  }
  const photoCount = sumBy(ranking.slice(MAX_SLICE_COUNT - 1), (entry) => entry.photoCount);
  return [...ranking.slice(0, MAX_SLICE_COUNT - 1), {...others, photoCount}];
}
