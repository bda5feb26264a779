import type {RankingEntry} from '@/services/StatsService/types';
import {sumBy} from '@/utils/sumBy';
import {truncateText} from '@/utils/text/truncateText';

const MAX_NAME_LENGTH = 16;
const DEFAULT_PRINT_COUNT = 3;
const MAX_PRINT_WIDTH = 250;
const PRINT_AREA_WIDTH = 496;
const LOWER_RANK_SCALE = 0.78;
/** The height of a tilted print with its medal, relative to its width. */
const PRINT_HEIGHT_RATIO = 1.7;
export const PRINT_GAP = 6;

interface PlacedPrint {
  entry: RankingEntry;
  width: number;
}

/** Returns the first `topN` entries, with their names and groups truncated for an image. */
export function selectListedEntries(ranking: RankingEntry[], topN: number): RankingEntry[] {
  return ranking.slice(0, topN).map((entry) => ({
    ...entry,
    name: truncateText(entry.name, MAX_NAME_LENGTH),
    group: entry.group && truncateText(entry.group, MAX_NAME_LENGTH),
  }));
}

/**
 * Returns how many leading entries are drawn as prints; the rest are rows. The boundary never splits a tie: every
 * entry of rank 1 is a print, and a lower tie that would exceed three prints becomes rows.
 */
export function countPrints(entries: RankingEntry[]): number {
  const firstRowRank = entries[DEFAULT_PRINT_COUNT]?.rank ?? Infinity;
  return entries.filter((entry) => entry.rank === 1 || entry.rank < firstRowRank).length;
}

function getRankScale(entry: RankingEntry): number {
  return entry.rank === 1 ? 1 : LOWER_RANK_SCALE;
}

/** Of three entries, the first goes to the middle unless it is tied. */
function centerFirstRank(entries: RankingEntry[]): RankingEntry[] {
  const [first, second, third] = entries;
  return first && second && third && second.rank > 1 ? [second, first, third] : entries;
}

/** Returns the width of a rank 1 print when the prints fill `height` in `rows`, of which the first is the longest. */
function getPrintWidth(rows: RankingEntry[][], height: number): number {
  const firstRow = rows[0] ?? [];
  const widthLimit = (PRINT_AREA_WIDTH - PRINT_GAP * (firstRow.length - 1)) / sumBy(firstRow, getRankScale);
  return Math.min(MAX_PRINT_WIDTH, widthLimit, height / rows.length / PRINT_HEIGHT_RATIO);
}

/** Arranges `entries` in one row or, when that makes the prints of a large tie bigger, in two. */
export function arrangePrints(entries: RankingEntry[], height: number): PlacedPrint[][] {
  const splitIndex = Math.ceil(entries.length / 2);
  const oneRow = [centerFirstRank(entries)];
  const twoRows = [entries.slice(0, splitIndex), entries.slice(splitIndex)];
  const hasTwoRows =
    entries.length > DEFAULT_PRINT_COUNT && getPrintWidth(twoRows, height) > getPrintWidth(oneRow, height);
  const rows = hasTwoRows ? twoRows : oneRow;
  const printWidth = getPrintWidth(rows, height);
  return rows.map((row) => row.map((entry) => ({entry, width: Math.floor(printWidth * getRankScale(entry))})));
}
